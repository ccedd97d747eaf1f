import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CodeSymbol, CodeTable} from '../../domain/codeTables/types';
import {useGlyphPalette} from '../../hooks/useGlyphPalette';
import {AppText} from '../common/AppText';
import {Glyph} from './Glyph';
import {getSignName} from './labels';

interface CaptionedGlyphProps {
  table: CodeTable;
  symbol: CodeSymbol;
  /** The reading of `symbol` in its message; empty for a number or letter sign. */
  text: string;
  height: number;
}

export const GLYPH_SPACING = 4;

/** A symbol of a message above its reading. */
export const CaptionedGlyph = memo(function GlyphWithCaption({
  table,
  symbol,
  text,
  height,
}: CaptionedGlyphProps): ReactElement {
  const {t} = useTranslation();
  const palette = useGlyphPalette(table);
  const label = text
    ? t('codeTables.symbolLabel', {text})
    : getSignName(t, table, symbol);
  return (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      <View style={[styles.surface, {backgroundColor: palette.card}]}>
        <Glyph glyph={symbol} height={height} color={palette.text} />
      </View>
      <AppText variant="caption" color={text ? 'secondaryText' : 'accent'}>
        {symbol.isControl ? symbol.plain : text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {alignItems: 'center', paddingHorizontal: GLYPH_SPACING / 2},
  surface: {borderRadius: 4},
});
