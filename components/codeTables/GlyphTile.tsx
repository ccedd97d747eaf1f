import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import {GLYPH_HEIGHT} from '../../domain/codeTables/types';
import type {CodeTablePreview} from '../../domain/codeTables/types';
import {useGlyphPalette} from '../../hooks/useGlyphPalette';
import {Glyph} from './Glyph';

const TILE_WIDTH = 88;
const MAX_TOTAL_GLYPH_WIDTH = 76;
const MAX_GLYPH_HEIGHT = 38;

/** A few glyphs of one table side by side, scaled to a tile of fixed size. */
export function GlyphTile({
  preview,
}: {
  preview: CodeTablePreview;
}): ReactElement {
  const palette = useGlyphPalette(preview);
  const totalWidth = preview.glyphs.reduce((sum, {width}) => sum + width, 0);
  const height = Math.min(
    MAX_GLYPH_HEIGHT,
    (MAX_TOTAL_GLYPH_WIDTH / totalWidth) * GLYPH_HEIGHT,
  );
  return (
    <View
      aria-hidden
      style={[styles.tile, {backgroundColor: palette.background}]}>
      {preview.glyphs.map((glyph, index) => (
        <Glyph key={index} glyph={glyph} height={height} color={palette.text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_WIDTH,
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: 2,
    borderRadius: RADII.field,
  },
});
