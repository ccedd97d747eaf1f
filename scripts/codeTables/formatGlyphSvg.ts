import {GUIDE_OPACITY} from '../../domain/codeTables/types';
import type {Glyph} from '../../domain/codeTables/types';

/** Returns the SVG elements of `glyph` in paint order, in glyph units. */
export function formatGlyphSvg(glyph: Glyph, foregroundColor: string): string {
  const {
    glyphAsset,
    strokeWidth,
    fillPath,
    guidePath,
    colorLayers = [],
  } = glyph;
  const fill = `fill="${foregroundColor}"`;
  const stroke = `fill="none" stroke="${foregroundColor}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`;
  return [
    ...colorLayers.map(
      ({path, color}) => `<path d="${path}" fill="${color}"/>`,
    ),
    guidePath
      ? `<path d="${guidePath}" ${fill} fill-opacity="${GUIDE_OPACITY}"/>`
      : '',
    `<path d="${glyphAsset}" ${strokeWidth ? stroke : fill}/>`,
    fillPath ? `<path d="${fillPath}" ${fill}/>` : '',
  ].join('');
}
