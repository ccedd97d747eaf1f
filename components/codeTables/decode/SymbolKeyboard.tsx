import {memo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {KeyPress} from '../../../domain/codeTables/keyPresses';
import type {CodeTable} from '../../../domain/codeTables/types';
import {Chip} from '../../common/Chip';
import {calculateKeyLayout, KEY_GAP} from './keyLayout';
import {SymbolKey} from './SymbolKey';

interface SymbolKeyboardProps {
  table: CodeTable;
  width: number;
  onKeyPress: (keyPress: KeyPress) => void;
}

/** The keys of `table`, below a letters/digits switch if its glyphs stand for both. */
export const SymbolKeyboard = memo(function SymbolKeyGrid({
  table,
  width,
  onKeyPress,
}: SymbolKeyboardProps): ReactElement {
  const {t} = useTranslation();
  const {digitMode} = table;
  const [isDigitSelected, setIsDigitSelected] = useState(
    digitMode?.kind === 'switch' && digitMode.startsWithDigits,
  );
  const {keyWidth, glyphHeight} = calculateKeyLayout(table, width);

  return (
    <>
      {digitMode?.kind === 'switch' && (
        <View
          role="radiogroup"
          aria-label={t('codeTables.decode.keyMode')}
          style={styles.digitSwitch}>
          <Chip
            label={t('codeTables.decode.letters')}
            isSelected={!isDigitSelected}
            onPress={() => setIsDigitSelected(false)}
          />
          <Chip
            label={t('codeTables.decode.digits')}
            isSelected={isDigitSelected}
            onPress={() => setIsDigitSelected(true)}
          />
        </View>
      )}
      <View style={styles.grid}>
        {table.symbols.map(symbol => (
          <SymbolKey
            key={symbol.id}
            table={table}
            symbol={symbol}
            selectedDigit={isDigitSelected ? symbol.digit : undefined}
            width={keyWidth}
            glyphHeight={glyphHeight}
            onPress={onKeyPress}
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  digitSwitch: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP},
});
