import {pressButton} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

const storage = {
  'target:v1': {
    point: {lat: 47.3858, lon: 8.5444},
    label: 'Old Town fountains',
  },
};

function openCompass(page) {
  return page.getByRole('button', {name: 'Your target'}).click();
}

defineScreenshot('location-target', {storage});

const OPTIONS_BY_STATE = {
  heading: {},
  course: {compass: 'off', position: 'walk'},
  'north-up': {compass: 'off'},
  arrived: {position: '47.38576,8.54436'},
  stale: {fix: 'stale'},
  'no-permission': {permission: 'blocked'},
};

for (const [state, options] of Object.entries(OPTIONS_BY_STATE)) {
  defineScreenshot(`compass-${state}`, {
    storage,
    options,
    prepare: openCompass,
  });
}

defineScreenshot('compass-menu', {
  storage,
  async prepare(page) {
    await openCompass(page);
    await pressButton(page, 'Target menu');
  },
});
