import {memo} from 'react';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {GLYPH_HEIGHT, GUIDE_OPACITY} from '../../domain/codeTables/types';
import type {Glyph as GlyphData} from '../../domain/codeTables/types';

interface GlyphProps {
  glyph: GlyphData;
  /** The width follows from the glyph's aspect ratio. */
  height: number;
  /** The foreground colour; see `useGlyphPalette`. */
  color: string;
}

/** Draws one symbol. The view around it carries the background and the accessibility label. */
export const Glyph = memo(function GlyphSvg({
  glyph,
  height,
  color,
}: GlyphProps): ReactElement {
  const {width, colorLayers, guidePath, glyphAsset, strokeWidth, fillPath} =
    glyph;
  return (
    <Svg
      width={(width * height) / GLYPH_HEIGHT}
      height={height}
      viewBox={`0 0 ${width} ${GLYPH_HEIGHT}`}>
      {colorLayers?.map((layer, index) => (
        <Path key={index} d={layer.path} fill={layer.color} />
      ))}
      {guidePath ? (
        <Path d={guidePath} fill={color} fillOpacity={GUIDE_OPACITY} />
      ) : null}
      {strokeWidth ? (
        <Path
          d={glyphAsset}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        <Path d={glyphAsset} fill={color} />
      )}
      {fillPath ? <Path d={fillPath} fill={color} /> : null}
    </Svg>
  );
});
