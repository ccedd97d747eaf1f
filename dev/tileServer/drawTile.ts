import type {TileSourceId} from '../../domain/map/tileSource';
import {sampleField, traceArea, traceIsoline} from './marchingSquares';
import type {Square} from './marchingSquares';
import * as terrain from './terrain';

interface BaseMapStyle {
  land: string;
  forest: string;
  water: string;
  waterEdge: string;
  mainRoad: string;
  roadEdge: string;
  building: string;
  hasRelief: boolean;
}

const SWISS_STYLE: BaseMapStyle = {
  land: '#f9f7ea',
  forest: '#cfe5b5',
  water: '#b5dcf5',
  waterEdge: '#4a97cf',
  mainRoad: '#f9c9a0',
  roadEdge: '#4b4b4b',
  building: '#3a3a3a',
  hasRelief: true,
};

const OSM_STYLE: BaseMapStyle = {
  land: '#f0ede6',
  forest: '#b3d4a4',
  water: '#a8d2e0',
  waterEdge: '#a8d2e0',
  mainRoad: '#fbd9a5',
  roadEdge: '#b9b2a6',
  building: '#cfc4b9',
  hasRelief: false,
};

const CONTOUR_INTERVAL_M = 20;
const INDEX_CONTOUR_INTERVAL_M = 100;
const MAX_ELEVATION_M = 520;
const SHADE_LEVELS = [0.1, 0.3, 0.5, 0.7, 0.9, 1.1, 1.3, 1.5];
const BUILDING_SPACING = 16;

/** Returns the SVG elements that show `square` of the terrain. */
export function drawTile(sourceId: TileSourceId, square: Square): string {
  if (sourceId === 'trails') {
    return drawCasedLine(terrain.getTrail, square, 5, '#ffcc00', '#d9a400');
  }
  const style = sourceId === 'swiss' ? SWISS_STYLE : OSM_STYLE;
  const {left, top, size} = square;
  const forestPath = traceArea(sampleField(terrain.getForest, square));
  return [
    `<rect x="${left}" y="${top}" width="${size}" height="${size}" fill="${style.land}"/>`,
    `<path d="${forestPath}" fill="${style.forest}"/>`,
    style.hasRelief ? drawShading(square) + drawContours(square) : '',
    drawBuildings(square, style.building),
    drawCasedLine(terrain.getRiver, square, 15, style.water, style.waterEdge),
    drawCasedLine(terrain.getMinorRoad, square, 4, 'white', style.roadEdge),
    drawCasedLine(
      terrain.getMainRoad,
      square,
      7,
      style.mainRoad,
      style.roadEdge,
    ),
  ].join('');
}

function drawShading(square: Square): string {
  const cells = sampleField(terrain.getShade, square);
  return SHADE_LEVELS.map(
    level =>
      `<path d="${traceArea(cells, level)}" fill="#34506b" fill-opacity="0.018"/>`,
  ).join('');
}

function drawContours(square: Square): string {
  const cells = sampleField(terrain.getElevation, square);
  let svg = '';
  for (
    let elevationM = CONTOUR_INTERVAL_M;
    elevationM <= MAX_ELEVATION_M;
    elevationM += CONTOUR_INTERVAL_M
  ) {
    const width = elevationM % INDEX_CONTOUR_INTERVAL_M === 0 ? 1.9 : 1.1;
    svg += drawLine(traceIsoline(cells, elevationM), width, '#bf9c6e');
  }
  return svg;
}

/** At most one building in each cell of a grid, so that none crosses a tile edge. */
function drawBuildings({left, top, size}: Square, color: string): string {
  const halfSpacing = BUILDING_SPACING / 2;
  let svg = '';
  for (let y = top + halfSpacing; y < top + size; y += BUILDING_SPACING) {
    for (let x = left + halfSpacing; x < left + size; x += BUILDING_SPACING) {
      const noise = getPseudoRandom(x, y);
      if (terrain.getVillage(x, y) > noise && isBuildable(x, y)) {
        const angleDeg = 25 + 40 * getPseudoRandom(y, x);
        const transform = `translate(${x} ${y}) rotate(${angleDeg})`;
        svg += `<rect x="-6" y="-3" width="${12 - 7 * noise}" height="6.5" transform="${transform}" fill="${color}"/>`;
      }
    }
  }
  return svg;
}

function isBuildable(x: number, y: number): boolean {
  return [terrain.getRiver, terrain.getMainRoad, terrain.getMinorRoad].every(
    line => Math.abs(line(x, y)) > 0.055,
  );
}

/** A deterministic value in 0…1 for each position. */
function getPseudoRandom(x: number, y: number): number {
  return Math.abs(Math.sin(x * 12.9 + y * 78.2) * 43_758) % 1;
}

function drawCasedLine(
  field: terrain.ScalarField,
  square: Square,
  width: number,
  color: string,
  edgeColor: string,
): string {
  const pathData = traceIsoline(sampleField(field, square));
  return (
    drawLine(pathData, width + 2.2, edgeColor) +
    drawLine(pathData, width, color)
  );
}

function drawLine(pathData: string, width: number, color: string): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}
