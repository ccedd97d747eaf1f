import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconTile} from '../common/IconTile';

/** Stands where the result will appear, and says what to enter for it. */
export function ConvertHintCard(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon={ArrowLeftRight} size={56} isRound />
      <AppText color="secondaryText" isCentered>
        {t('convert.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: 24},
});
