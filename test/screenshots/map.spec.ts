import {getMapFrame, getPin, waitForTiles} from '../browser/mapPage';
import {
  changePreviewOptions,
  getVisibleText,
  pressButton,
} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

/** Opens the live map, waits for the tiles of `sourceIds`, then runs `prepare`. */
function defineMapScreenshot(name, sourceIds, {prepare, ...setup} = {}) {
  defineScreenshot(name, {
    ...setup,
    async prepare(page, t) {
      await pressButton(page, t('common.map'));
      await getPin(page).waitFor();
      for (const sourceId of sourceIds) {
        await waitForTiles(page, sourceId);
      }
      await prepare?.(page, t);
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
  prepare: (page, t) => getVisibleText(page, t('map.notices.slow')).waitFor(),
});
defineMapScreenshot('map-second-point', ['swiss', 'trails'], {
  async prepare(page, t) {
    await page.mouse.click(90, 190, {delay: 1000});
    await getMapFrame(page).getByText(t('map.secondPoint.title')).waitFor();
  },
});
defineMapScreenshot('map-layer-sheet', ['swiss', 'trails'], {
  prepare: (page, t) =>
    pressButton(
      page,
      t('map.layerLabel', {layer: t('map.layers.swiss.badge')}),
    ),
});
defineMapScreenshot('map-no-permission', [], {
  prepare: page => changePreviewOptions(page, {permission: 'blocked'}),
});
defineScreenshot('map-polar', {
  options: {position: '88,10'},
  prepare: (page, t) => pressButton(page, t('common.map')),
});
