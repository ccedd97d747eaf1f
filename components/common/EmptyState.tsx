import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        <IconTile icon={icon} size={96} isRound />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 24},
  illustration: {alignItems: 'center', paddingVertical: 8},
  message: {marginBottom: 12},
});
