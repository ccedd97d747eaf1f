/** Frames whose panels are filled or empty. */
import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {createCircle, createRectangle, repeatPath} from '../pathData';
import type {Point} from '../pathData';

const PANEL_STROKE = 3.5;

/** `closedShutters`: numbered 1 2 / 3 4 / 5 6 from the top left; 0 is none. */
export function renderShutters(closedShutters: string): Glyph {
  const states = [...'123456'].map(shutter =>
    closedShutters.includes(shutter) ? '1' : '0',
  );
  return drawPanels(states.join(''), 29);
}

/** `states`: four panes row by row; 1 filled, 0 empty, o empty with a dot. */
export function renderWindow(states: string): Glyph {
  return drawPanels(states, 37);
}

/** Draws two columns of square panels whose centres are `pitch` apart. */
function drawPanels(states: string, pitch: number): Glyph {
  const width = 2 * pitch + 24;
  const size = pitch - 8;
  const top = 50 - (states.length / 4) * pitch;
  const getCenter = (index: number): Point => [
    width / 2 + ((index % 2) - 0.5) * pitch,
    top + (Math.floor(index / 2) + 0.5) * pitch,
  ];
  const createPanel = (index: number): string => {
    const [x, y] = getCenter(index);
    return createRectangle(x - size / 2, y - size / 2, size, size);
  };
  return {
    width,
    strokeWidth: PANEL_STROKE,
    glyphAsset: repeatPath(states.length, createPanel),
    fillPath: repeatPath(states.length, index =>
      getRequired(
        {0: '', 1: createPanel(index), o: createCircle(getCenter(index), 6)},
        states[index],
      ),
    ),
  };
}
