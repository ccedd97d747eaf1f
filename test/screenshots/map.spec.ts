import {getMapFrame, getPin, waitForTiles} from '../browser/mapPage';
import {
  changePreviewOptions,
  getVisibleText,
  pressButton,
} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

/** Opens the live map, runs `prepare` and waits for the tiles of `sourceIds`. */
function defineMapScreenshot(name, sourceIds, {options, prepare} = {}) {
  defineScreenshot(name, {
    options,
    async prepare(page) {
      await pressButton(page, 'Map');
      await getPin(page).waitFor();
      await prepare?.(page);
    },
    async beforeCapture(page) {
      for (const sourceId of sourceIds) {
        await waitForTiles(page, sourceId);
      }
    },
  });
}

defineMapScreenshot('map-swiss', ['swiss', 'trails']);
defineMapScreenshot('map-osm', ['osm'], {options: {position: 'paris'}});
defineMapScreenshot('map-offline', [], {options: {network: 'offline'}});
defineMapScreenshot('map-stale', ['swiss'], {options: {fix: 'stale'}});
defineMapScreenshot('map-swiss-failed', ['osm'], {
  options: {swissTiles: '503'},
});
defineMapScreenshot('map-osm-rate-limited', [], {
  options: {position: 'paris', osmTiles: '429'},
  prepare: page => page.getByRole('alert').waitFor(),
});
defineMapScreenshot('map-slow', [], {
  options: {swissTiles: 'delay', trailsTiles: 'delay'},
  prepare: page => getVisibleText(page, 'Slow connection').waitFor(),
});
defineMapScreenshot('map-second-point', ['swiss', 'trails'], {
  async prepare(page) {
    await page.mouse.click(90, 190, {delay: 1000});
    await getMapFrame(page).getByText('Marked point').waitFor();
  },
});
defineMapScreenshot('map-layer-sheet', ['swiss', 'trails'], {
  prepare: page => pressButton(page, 'Map layer: Swiss'),
});
defineMapScreenshot('map-no-permission', [], {
  prepare: page => changePreviewOptions(page, {permission: 'blocked'}),
});
defineScreenshot('map-polar', {
  options: {position: '88,10'},
  prepare: page => pressButton(page, 'Map'),
});
