import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NUMBER_BASES} from '../../../domain/numbers/numberSystems';
import {IconButton} from '../../common/IconButton';
import {PickerField} from '../../common/PickerField';

interface Bases {
  sourceBase: string;
  targetBase: string;
}

interface BasePickersProps {
  bases: Bases;
  onChange: (changes: Partial<Bases>) => void;
  onSwap: () => void;
}

const BASE_OPTIONS = NUMBER_BASES.map(String).map(value => ({
  value,
  label: value,
}));

export function BasePickers({
  bases,
  onChange,
  onSwap,
}: BasePickersProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <PickerField
          label={t('tools.numberSystems.sourceBase')}
          options={BASE_OPTIONS}
          value={bases.sourceBase}
          onChange={sourceBase => onChange({sourceBase})}
        />
      </View>
      <View style={styles.swapButton}>
        <IconButton
          variant="tonal"
          icon={ArrowLeftRight}
          label={t('tools.numberSystems.swap')}
          onPress={onSwap}
        />
      </View>
      <View style={styles.picker}>
        <PickerField
          label={t('tools.numberSystems.targetBase')}
          options={BASE_OPTIONS}
          value={bases.targetBase}
          onChange={targetBase => onChange({targetBase})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  picker: {flex: 1},
  swapButton: {paddingBottom: 4},
});
