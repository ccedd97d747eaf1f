import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADII} from '../../../assets/theme';
import type {KeyPress} from '../../../domain/codeTables/keyPresses';
import {listPlainReadings} from '../../../domain/codeTables/readings';
import type {CodeSymbol, CodeTable} from '../../../domain/codeTables/types';
import {useGlyphPalette} from '../../../hooks/useGlyphPalette';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';
import {Glyph} from '../Glyph';
import {getSignName} from '../labels';

interface SymbolKeyProps {
  table: CodeTable;
  symbol: CodeSymbol;
  /** The digit that the key enters while the letters/digits switch is on digits. */
  selectedDigit: string | undefined;
  width: number;
  glyphHeight: number;
  onPress: (keyPress: KeyPress) => void;
}

export const SymbolKey = memo(function GlyphKey({
  table,
  symbol,
  selectedDigit,
  width,
  glyphHeight,
  onPress,
}: SymbolKeyProps): ReactElement {
  const {t} = useTranslation();
  const palette = useGlyphPalette(table);
  const readings = selectedDigit ? [selectedDigit] : listPlainReadings(symbol);
  const signedDigits =
    table.digitMode?.kind === 'signs' &&
    symbol.digit &&
    symbol.digit !== symbol.plain
      ? [symbol.digit]
      : [];
  const caption = symbol.isControl
    ? symbol.plain
    : [readings.join('/'), ...signedDigits].join(' · ');
  const label = symbol.isControl
    ? getSignName(t, table, symbol)
    : [...readings, ...signedDigits].join(
        t('codeTables.decode.readingSeparator'),
      );

  return (
    <Touchable
      testID="symbol-key"
      aria-label={label}
      onPress={() => onPress({symbol, reading: selectedDigit})}
      style={[styles.key, {width, backgroundColor: palette.card}]}>
      <Glyph glyph={symbol} height={glyphHeight} color={palette.text} />
      <AppText
        variant="caption"
        isCentered
        style={{
          color: symbol.isControl ? palette.accent : palette.secondaryText,
        }}>
        {caption}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    paddingTop: 4,
    paddingBottom: 5,
    borderRadius: RADII.field,
    boxShadow: '0 1px 2px rgba(7, 25, 82, 0.14)',
  },
});
