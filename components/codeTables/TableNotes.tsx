import type {LucideIcon} from 'lucide-react-native';
import Copyright from 'lucide-react-native/icons/copyright';
import Info from 'lucide-react-native/icons/info';
import MoveLeft from 'lucide-react-native/icons/move-left';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CodeTable} from '../../domain/codeTables/types';
import {useLanguage} from '../../hooks/useLanguage';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

/** The reading direction and the note of `table`, if it has them. */
export function TableNotes({table}: {table: CodeTable}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <>
      {table.isRightToLeft && (
        <Note icon={MoveLeft} text={t('codeTables.rightToLeft')} />
      )}
      {table.note && <Note icon={Info} text={table.note[language]} />}
    </>
  );
}

export function TableCredit({credit}: {credit: string}): ReactElement {
  const {t} = useTranslation();
  return <Note icon={Copyright} text={t('codeTables.credit', {credit})} />;
}

function Note({icon, text}: {icon: LucideIcon; text: string}): ReactElement {
  return (
    <View style={styles.note}>
      <Icon icon={icon} />
      <AppText variant="secondary" color="secondaryText">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: 8, paddingHorizontal: 4},
});
