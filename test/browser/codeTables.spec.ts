import {encodeInCodeTable, openCodeTable} from './codeTableActions';
import {expect, openApp, openTab, pressButton, test} from './preview';

test.beforeEach(async ({page}) => {
  await page.setViewportSize({width: 320, height: 640});
  await openApp(page);
});

test('the list renders its last table only after scrolling', async ({page}) => {
  const lastRow = page.getByText('Zodiac signs');
  await openTab(page, 'Code Tables');
  await page.getByText('Abaddon code').hover();
  await expect(lastRow).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(lastRow).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
});

test('the output and edit keys stay on screen while the keys scroll', async ({
  page,
}) => {
  await openCodeTable(page, 'Morse code');

  await pressButton(page, '@');

  await expect(
    page.getByRole('button', {name: 'A', exact: true}),
  ).not.toBeInViewport();
  await expect(page.getByTestId('decoded-text')).toBeInViewport();
  for (const name of ['Copy', 'Clear', 'Space', 'Backspace']) {
    await expect(page.getByRole('button', {name, exact: true})).toBeInViewport({
      ratio: 0.99,
    });
  }
});

test('the keys stay in place when the first symbol is tapped', async ({
  page,
}) => {
  await openCodeTable(page, 'Pigpen');
  const key = page.getByRole('button', {name: 'A', exact: true});
  const initialBox = await key.boundingBox();

  await key.click();

  await expect(page.getByTestId('decoded-text')).toHaveText('A');
  expect(await key.boundingBox()).toEqual(initialBox);
});

test('the last tapped symbol stays in view', async ({page}) => {
  await openCodeTable(page, 'Morse code');

  for (const letter of 'BBBBBBBC') {
    await pressButton(page, letter);
  }

  await expect(page.getByLabel('Symbol for C')).toBeInViewport({ratio: 0.99});
});

test('the decoded text survives a reload', async ({page}) => {
  await openCodeTable(page, 'Pigpen');
  await pressButton(page, 'O');
  await pressButton(page, 'K');
  await page.waitForFunction(() =>
    localStorage.getItem('toolDrafts:v1')?.includes('O\\nK'),
  );

  await openApp(page);
  await openCodeTable(page, 'Pigpen');

  await expect(page.getByTestId('decoded-text')).toHaveText('OK');
});

test('encoded symbols wrap between words', async ({page}) => {
  await encodeInCodeTable(page, 'Pigpen', 'THE OAK');

  const firstWord = await page.getByLabel('Symbol for T').boundingBox();
  const secondWord = await page.getByLabel('Symbol for O').boundingBox();

  expect(secondWord.x).toBe(firstWord.x);
  expect(secondWord.y).toBeGreaterThan(firstWord.y);
});

test('a right-to-left script is encoded from the right', async ({page}) => {
  await encodeInCodeTable(page, 'Phoenician', 'BG');

  const firstSymbol = await page.getByLabel('Symbol for B').boundingBox();
  const secondSymbol = await page.getByLabel('Symbol for G').boundingBox();

  expect(secondSymbol.x).toBeLessThan(firstSymbol.x);
});

test('typing into a text of 2,000 characters renders only the nearby lines', async ({
  page,
}) => {
  await encodeInCodeTable(page, 'Pigpen', 'UNDER THE OAK '.repeat(142));

  await page.keyboard.press('Control+Home');
  await page.keyboard.type('FIX BIG MAP ');

  await expect(page.getByLabel('Symbol for X')).toBeInViewport();
  await expect(page.getByLabel('Symbol for P')).toHaveCount(1);
  expect(await page.getByLabel(/^Symbol for/).count()).toBeLessThan(300);
});
