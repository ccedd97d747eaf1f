import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ValueRowProps {
  label: string;
  /** Null shows `placeholder` and no Copy button. */
  value: string | null;
  placeholder?: string;
  onCopy: (value: string) => void;
}

/** A labelled value with its Copy button, for use in a `ListCard`. */
export function ValueRow({
  label,
  value,
  placeholder = '—',
  onCopy,
}: ValueRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        {value === null ? (
          <AppText color="secondaryText">{placeholder}</AppText>
        ) : (
          <AppText variant="mono">{value}</AppText>
        )}
      </View>
      {value !== null && (
        <IconButton
          icon={Copy}
          label={t('common.copyValue', {label})}
          onPress={() => onCopy(value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -12,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
