import {openTab} from './preview';

export async function searchCodeTables(page, query) {
  await openTab(page, 'Code Tables');
  await page.getByRole('searchbox', {name: 'Search tables'}).fill(query);
}

export async function openCodeTable(page, name) {
  await searchCodeTables(page, name);
  await page
    .getByRole('button', {name: `${name},`})
    .first()
    .click();
  await page.getByRole('radio', {name: 'Decode'}).waitFor();
}

export async function encodeInCodeTable(page, name, text) {
  await openCodeTable(page, name);
  await page.getByRole('radio', {name: 'Encode'}).click();
  await page.getByRole('textbox', {name: 'Your text'}).fill(text);
}
