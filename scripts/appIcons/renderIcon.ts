import {Resvg, type RenderedImage} from '@resvg/resvg-js';
import {
  BACKGROUND_PATH,
  CONTOUR_STROKE,
  createContourPaths,
  FOREGROUND_COLOR,
  GRADIENT,
  PIN_HOLE_PATH,
  PIN_PATH,
  VISIBLE_OFFSET,
  VISIBLE_SIZE,
} from './artwork';

const CORNER_RADII = {square: 0, rounded: 16, circle: VISIBLE_SIZE / 2};

type IconShape = keyof typeof CORNER_RADII;

export function renderIcon(shape: IconShape, sizePx: number): RenderedImage {
  return new Resvg(createIconSvg(shape), {
    fitTo: {mode: 'width', value: sizePx},
    font: {loadSystemFonts: false},
  }).render();
}

export function createIconSvg(shape: IconShape): string {
  const {start, end} = GRADIENT;
  return `<svg xmlns="http://www.w3.org/2000/svg"
      viewBox="${VISIBLE_OFFSET} ${VISIBLE_OFFSET} ${VISIBLE_SIZE} ${VISIBLE_SIZE}">
    <linearGradient id="appIconGradient" gradientUnits="userSpaceOnUse"
        x1="${start.x}" y1="${start.y}" x2="${end.x}" y2="${end.y}">
      <stop offset="0" stop-color="${start.color}"/>
      <stop offset="1" stop-color="${end.color}"/>
    </linearGradient>
    <clipPath id="appIconShape">
      <rect x="${VISIBLE_OFFSET}" y="${VISIBLE_OFFSET}" rx="${CORNER_RADII[shape]}"
          width="${VISIBLE_SIZE}" height="${VISIBLE_SIZE}"/>
    </clipPath>
    <g clip-path="url(#appIconShape)">
      <path d="${BACKGROUND_PATH}" fill="url(#appIconGradient)"/>
      <path d="${createContourPaths().join('')}" fill="none" stroke="${FOREGROUND_COLOR}"
          stroke-width="${CONTOUR_STROKE.width}" stroke-opacity="${CONTOUR_STROKE.opacity}"/>
      <path d="${PIN_HOLE_PATH}" fill="url(#appIconGradient)"/>
      <path d="${PIN_PATH}" fill="${FOREGROUND_COLOR}" fill-rule="evenodd"/>
    </g>
  </svg>\n`;
}
