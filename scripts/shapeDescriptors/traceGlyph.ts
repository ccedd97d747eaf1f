import type {Glyph} from '../../domain/codeTables/types';
import {measureBounds} from '../../domain/symbolSearch/drawing';
import type {Bounds, Drawing, Stroke} from '../../domain/symbolSearch/drawing';
import {BYTES_PER_PIXEL, rasterizeGlyph} from '../codeTables/rasterizeGlyph';
import {findSkeleton} from './findSkeleton';
import {
  dilatePixels,
  erodePixels,
  filterPixels,
  findBoundary,
  getPixelKey,
  getPixelPoint,
  listComponents,
} from './pixelSet';
import type {PixelSet} from './pixelSet';
import {traceCurves} from './traceCurves';

const MAX_INK_BRIGHTNESS = 160;

/** The part of its bounding square that a dot fills; a disc fills 0.79. */
const MIN_DOT_COVERAGE = 0.6;

/** The part of its bounding box that a horizontal or vertical bar fills. */
const MIN_BAR_COVERAGE = 0.87;

/** In glyph units. Ink that holds a disc of this radius is an area, not a line. */
const MIN_AREA_RADIUS = 7;

/** In glyph units. Dilating by this much more than was eroded restores corners. */
const CORNER_MARGIN = 6;

/** In glyph units. Smaller dots stay dots in the outline variant. */
const MIN_OUTLINED_DOT_SIZE = 30;

function findInkPixels(glyph: Glyph): PixelSet {
  const {width, height, pixels} = rasterizeGlyph(glyph);
  const inkPixels = new Set<number>();
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[(y * width + x) * BYTES_PER_PIXEL] <= MAX_INK_BRIGHTNESS) {
        inkPixels.add(getPixelKey(x, y));
      }
    }
  }
  return inkPixels;
}

function measureComponent(component: PixelSet): Bounds {
  return measureBounds([...component].map(getPixelPoint));
}

function isDot(component: PixelSet): boolean {
  const {center, size} = measureComponent(component);
  return (
    component.size >= MIN_DOT_COVERAGE * (size + 1) ** 2 &&
    component.has(getPixelKey(Math.round(center.x), Math.round(center.y))) &&
    listComponents(findBoundary(component)).length === 1
  );
}

function isBar(component: PixelSet): boolean {
  const {width, height} = measureComponent(component);
  return component.size >= MIN_BAR_COVERAGE * (width + 1) * (height + 1);
}

function traceCenterLines(component: PixelSet): Stroke[] {
  const {center, width, height} = measureComponent(component);
  if (isDot(component)) {
    return [[center]];
  }
  // Thinning would shorten a bar by its thickness.
  if (isBar(component)) {
    const [offsetX, offsetY] =
      width > height ? [width / 2, 0] : [0, height / 2];
    return [
      [
        {x: center.x - offsetX, y: center.y - offsetY},
        {x: center.x + offsetX, y: center.y + offsetY},
      ],
    ];
  }
  const strokes = traceCurves(findSkeleton(component));
  return strokes.length > 0 ? strokes : [[center]];
}

/**
 * Traces the areas of `component` along their edge, and its lines along their
 * centre. Returns null if it has no area.
 */
function traceOutlines(component: PixelSet): Stroke[] | null {
  const core = erodePixels(component, MIN_AREA_RADIUS);
  const isSmall = measureComponent(component).size < MIN_OUTLINED_DOT_SIZE;
  if (core.size === 0 || (isSmall && isDot(component))) {
    return null;
  }
  const area = dilatePixels(core, MIN_AREA_RADIUS + CORNER_MARGIN);
  return [
    filterPixels(findBoundary(component), key => area.has(key)),
    filterPixels(findSkeleton(component), key => !area.has(key)),
  ].flatMap(traceCurves);
}

/**
 * Traces the parts of the guide and of the colour layers that belong to the
 * picture: areas (the Lorm hand) and lines that touch `foreground` (a mast).
 */
function traceBackground(glyph: Glyph, foreground: PixelSet): Stroke[] {
  const {width, guidePath, colorLayers = []} = glyph;
  const colorPath = colorLayers.map(layer => layer.path).join('');
  const components = [guidePath, colorPath].flatMap(glyphAsset =>
    glyphAsset ? listComponents(findInkPixels({width, glyphAsset})) : [],
  );
  return components.flatMap(component => {
    if (erodePixels(component, MIN_AREA_RADIUS).size > 0) {
      return traceCurves(findBoundary(component));
    }
    const isAttached = [...component].some(key => foreground.has(key));
    return isAttached ? traceCenterLines(component) : [];
  });
}

/**
 * Returns the ways in which a person may draw `glyph`: along its centre lines,
 * around its filled areas, and with its background. Variants may be equal.
 */
export function traceGlyph(glyph: Glyph): Drawing[] {
  const foreground = findInkPixels({
    ...glyph,
    guidePath: undefined,
    colorLayers: undefined,
  });
  const components = listComponents(foreground);
  const centerLines = components.map(traceCenterLines);
  const outlines = components.map(
    (component, index) => traceOutlines(component) ?? centerLines[index],
  );
  return [
    centerLines.flat(),
    outlines.flat(),
    [...centerLines.flat(), ...traceBackground(glyph, foreground)],
  ].filter(drawing => drawing.length > 0);
}
