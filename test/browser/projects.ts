import {openTab} from './preview';

export async function openProjectList(page) {
  await openTab(page, 'Tools');
  await page.getByRole('button', {name: /^Multi-Cache/}).click();
}

export function getProjectRow(page, name) {
  return page.getByRole('button', {name: new RegExp(`^${name}`)});
}

export async function openProject(page, name) {
  await openProjectList(page);
  await getProjectRow(page, name).click();
}

export function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function swipeLeft(page, locator) {
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, {steps: 12});
  await page.mouse.up();
}
