import {
  createDrawing,
  PIGPEN_X,
  RUNE_J,
  RUNE_O,
  VERTICAL_LINE,
} from '../fixtures/drawings';
import {
  convertToPagePoints,
  drawSymbols,
  getMatches,
  getPad,
  openSymbolSearch,
} from './drawingPad';
import {expect, openApp, test} from './preview';

test.use({hasTouch: true});

async function dragFinger(page, pagePoints) {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of pagePoints.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function drawWithFinger(page, drawing) {
  for (const stroke of drawing) {
    await dragFinger(page, await convertToPagePoints(page, stroke));
  }
}

async function getPadTop(page) {
  return (await getPad(page).boundingBox()).y;
}

test.beforeEach(async ({page}) => {
  await openApp(page);
  await openSymbolSearch(page);
});

test('finds a Pigpen letter from a finger stroke and a tap', async ({page}) => {
  await drawWithFinger(page, PIGPEN_X);

  await expect(getMatches(page).first()).toHaveAccessibleName(
    /^Pigpen.*, reads as X$/,
  );
});

test('opens the table of three drawn runes in Decode', async ({page}) => {
  await drawSymbols(page, VERTICAL_LINE, RUNE_O, RUNE_J);
  await page
    .getByRole('button', {name: /reads as I, O, J$/})
    .first()
    .click();

  await expect(
    page.getByRole('heading', {name: /Elder Futhark/}),
  ).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Decode'})).toBeChecked();
});

test('draws an upward stroke without scrolling', async ({page}) => {
  await drawWithFinger(page, PIGPEN_X);
  await getMatches(page).first().waitFor();
  const initialTop = await getPadTop(page);

  await drawWithFinger(page, createDrawing('60,200 60,160 60,110 60,60 60,10'));

  await expect(
    page.getByRole('radio', {name: 'Symbol 1, 3 strokes'}),
  ).toBeVisible();
  expect(await getPadTop(page)).toBe(initialTop);
});

test('scrolls when the finger starts on the matches', async ({page}) => {
  await drawWithFinger(page, PIGPEN_X);
  await getMatches(page).first().waitFor();
  const initialTop = await getPadTop(page);

  await dragFinger(
    page,
    [700, 660, 610, 560, 510].map(y => ({x: 200, y})),
  );

  await expect.poll(() => getPadTop(page)).toBeLessThan(initialTop);
});

test('shows the ink under the pointer on a narrow screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640});
  await getPad(page).hover({position: {x: 150, y: 120}});
  await page.mouse.down();

  const padBox = await getPad(page).boundingBox();
  await expect(getPad(page).locator('path')).toHaveCount(1);
  const inkBox = await getPad(page).locator('path').boundingBox();
  expect(inkBox.x + inkBox.width / 2 - padBox.x).toBeCloseTo(150, 0);
  expect(inkBox.y + inkBox.height / 2 - padBox.y).toBeCloseTo(120, 0);
});

test('keeps a stroke that ends outside the pad', async ({page}) => {
  await drawSymbols(page, createDrawing('135,40 135,400'));

  await expect(
    page.getByRole('radio', {name: 'Symbol 1, 1 stroke'}),
  ).toBeChecked();
});
