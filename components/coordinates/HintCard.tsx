import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconTile} from '../common/IconTile';

interface HintCardProps {
  icon: LucideIcon;
  message: string;
}

/** Stands where the result will appear, and says what to enter for it. */
export function HintCard({icon, message}: HintCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={56} isRound />
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: 24},
});
