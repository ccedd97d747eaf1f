import {openTab, pressButton} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

function openInfo(page) {
  return openTab(page, 'Info');
}

defineScreenshot('info', {prepare: openInfo});
defineScreenshot('info-store-link', {
  async prepare(page) {
    await openInfo(page);
    await pressButton(page, 'Rate the app');
    await page.mouse.wheel(0, 1000);
  },
});
defineScreenshot('info-legal-notice', {
  async prepare(page) {
    await openInfo(page);
    await pressButton(page, 'Legal notice');
  },
});
defineScreenshot('info-licenses', {
  async prepare(page) {
    await openInfo(page);
    await pressButton(page, 'Legal notice');
    await pressButton(page, 'Open-source licences');
    await pressButton(page, /^JetBrainsMono/);
  },
});
defineScreenshot('storage-write-failure', {
  options: {storage: 'write-failure'},
  async prepare(page) {
    await openInfo(page);
    await page.getByRole('radio', {name: 'Feet'}).click();
    await page.getByRole('alert').waitFor();
  },
});
defineScreenshot('storage-read-failure', {options: {storage: 'read-failure'}});
defineScreenshot('storage-corrupt', {
  storage: {'settings:v1': 'not an object'},
});
