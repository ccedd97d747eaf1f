import {pressButton} from './preview';
import {getField, openProjectList} from './projects';

export async function pressMenuItem(page, menuName, title) {
  await pressButton(page, menuName);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: new RegExp(`^${title}`)})
    .click();
}

export async function openPasteScreen(page) {
  await openProjectList(page);
  await pressMenuItem(page, 'Import and export', 'Paste a listing');
}

export async function reviewListing(page, text) {
  await openPasteScreen(page);
  await getField(page, 'Listing').fill(text);
  await pressButton(page, 'Continue');
}

/** Starts on the project list. */
export async function restoreFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressMenuItem(page, 'Import and export', 'Restore a backup');
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(content)});
}
