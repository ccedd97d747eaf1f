import {test as baseTest, expect} from '@playwright/test';
import {setPreviewOptions} from '../../dev/previewOptions';

export {expect};

/** Chromium logs these for the tile failures that tests provoke. */
const EXPECTED_CONSOLE_MESSAGE = /Failed to load resource/;

/** Playwright's `test`, failing on any warning or error in the browser console. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !EXPECTED_CONSOLE_MESSAGE.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview. `options` are those of dev/previewOptions.ts. */
export async function openApp(page, options = {}) {
  await page.goto(`/?${new URLSearchParams(options)}`);
  await page.getByRole('tablist').waitFor();
}

/** Changes simulated conditions while the app runs. */
export function changePreviewOptions(page, options) {
  return page.evaluate(setPreviewOptions, options);
}

/** Stores `items` (key to JSON value) before the first load. A reload keeps later changes. */
export function seedStorage(page, items) {
  return page.addInitScript(entries => {
    for (const [key, value] of window === window.top ? entries : []) {
      if (localStorage.getItem(key) === null) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    }
  }, Object.entries(items));
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Ignores the screens that the navigator keeps mounted behind the current one. */
export function getVisibleText(page, text) {
  return page
    .getByText(text)
    .and(page.locator('#app :not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

/** The last request that a phone would have handed to another app. */
export function getSystemRequest(page) {
  return page.locator('#system-request');
}
