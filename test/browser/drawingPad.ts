import {PAD_WIDTH} from '../../domain/symbolSearch/drawing';
import {openTab, pressButton} from './preview';

export function getPad(page) {
  return page.getByRole('img', {name: 'Drawing area'});
}

export function getMatches(page) {
  return page.getByRole('button', {name: /, reads as /});
}

export async function openSymbolSearch(page) {
  await openTab(page, 'Code Tables');
  await pressButton(page, 'Draw');
  await getPad(page).waitFor();
}

/** Converts `stroke` from pad units to page coordinates. */
export async function convertToPagePoints(page, stroke) {
  const box = await getPad(page).boundingBox();
  const scale = box.width / PAD_WIDTH;
  return stroke.map(({x, y}) => ({x: box.x + x * scale, y: box.y + y * scale}));
}

async function drawStroke(page, stroke) {
  const [firstPoint, ...points] = await convertToPagePoints(page, stroke);
  await page.mouse.move(firstPoint.x, firstPoint.y);
  await page.mouse.down();
  for (const {x, y} of points) {
    await page.mouse.move(x, y, {steps: 3});
  }
  await page.mouse.up();
}

/** Draws each of `drawings` with the mouse, into one slot after the other. */
export async function drawSymbols(page, ...drawings) {
  for (const [index, drawing] of drawings.entries()) {
    if (index > 0) {
      await pressButton(page, 'Next symbol');
    }
    for (const stroke of drawing) {
      await drawStroke(page, stroke);
    }
  }
}
