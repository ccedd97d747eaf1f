import {FOUR_STAGE_LISTING} from '../fixtures/listings/fourStageMulti';
import {openPasteScreen, reviewListing} from './importExport';
import {
  changePreviewOptions,
  expect,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from './preview';
import {getField, openProject} from './projects';

test('a reviewed listing becomes a project that shows its questions', async ({
  page,
}) => {
  await openApp(page);
  await reviewListing(
    page,
    'A: Anzahl der Stufen\nCombien de bancs ? = B\nFinal: N 47° 22.AB0 E 008° 32.(A+B)00',
  );
  await getField(page, 'Project name').fill('Two languages');
  await pressButton(page, 'Create project');
  await expect(getField(page, 'Formula')).toHaveValue(
    'N 47° 22.AB0\nE 008° 32.(A+B)00',
  );

  await page.reload();
  await openProject(page, 'Two languages');

  await expect(getVisibleText(page, /^Anzahl der Stufen$/)).toBeVisible();
  await expect(getVisibleText(page, /^Combien de bancs \?$/)).toBeVisible();
});

test('a four-stage multi with one stage missing is solved offline, from listing to arrival', async ({
  page,
  context,
}) => {
  await openApp(page, {network: 'offline'});
  await context.setOffline(true);
  const getStageRow = number =>
    page.getByRole('button', {name: new RegExp(`Stage ${number}`)});

  await test.step('paste the listing', async () => {
    await page.evaluate(
      text => navigator.clipboard.writeText(text),
      FOUR_STAGE_LISTING,
    );
    await openPasteScreen(page);
    await pressButton(page, 'Paste');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Create project');
    await expect(getVisibleText(page, '0 of 4 values found')).toBeVisible();
  });

  await test.step('stages 1 and 2 reveal the later stages', async () => {
    await getField(page, 'Value of A').fill('4');
    await expect(getStageRow(2)).toContainText('N 47° 22.305 E 008° 32.640');
    await getField(page, 'Value of B').fill('3');
    await expect(getStageRow(4)).toContainText('N 47° 22.465 E 008° 32.690');
  });

  await test.step('stage 4 gives a word', async () => {
    await getField(page, 'Value of D').click();
    await pressButton(page, 'From a word');
    await getField(page, 'Word or number').fill('Neptun');
    await page.getByRole('radio', {name: 'Length'}).click();
    await pressButton(page, 'Back');
    await expect(getVisibleText(page, '3 of 4 values found')).toBeVisible();
  });

  await test.step('the checksum replaces stage 3', async () => {
    await pressButton(page, 'Find missing values');
    await getField(page, 'Checksum').fill('56');
    await expect(getVisibleText(page, /^1 candidate/)).toBeVisible();
    await page.getByRole('button', {name: 'C=7'}).click();
    await expect(getVisibleText(page, 'All 4 values found')).toBeVisible();
  });

  await test.step('the compass leads from stage 4 to the final', async () => {
    await changePreviewOptions(page, {position: '47.374417,8.544833'});
    await pressButton(page, 'Go');
    await expect(getVisibleText(page, /^156\b/)).toBeVisible();
    await changePreviewOptions(page, {position: '47.375617,8.54375'});
    await expect(getVisibleText(page, 'You have arrived')).toBeVisible();
  });
});
