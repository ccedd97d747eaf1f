import {createTileServerClient} from '../../dev/tileServer/tileServerClient';
import {expect, openApp, pressButton} from './preview';

/**
 * Opens the live map. `behaviors` maps tile sources to behaviours of the fake
 * tile server. Returns the client of this page's session on that server.
 */
export async function openMap(page, options = {}, behaviors = {}) {
  await openApp(page, options);
  const tileServer = createTileServerClient(
    await page.evaluate(() => window.tileServerSession),
  );
  for (const [sourceId, behavior] of Object.entries(behaviors)) {
    await tileServer.setBehavior(sourceId, behavior);
  }
  await pressButton(page, 'Map');
  await expect(getPin(page)).toBeVisible();
  return tileServer;
}

export function getMapFrame(page) {
  return page.frameLocator('iframe');
}

export function getPin(page) {
  return getMapFrame(page).locator('.main-pin svg');
}

export function getBanner(page) {
  return page.getByRole('alert');
}

export function getLayerBadge(page) {
  return page.getByRole('button', {name: /^Map layer/});
}

export function getLoadedTiles(page, sourceId) {
  return getMapFrame(page).locator(
    `.${sourceId}-tiles .leaflet-tile-loaded img`,
  );
}

/** Waits until loaded tiles of `sourceId` cover the whole map. */
export async function waitForTiles(page, sourceId) {
  await expect
    .poll(() => getLoadedTiles(page, sourceId).evaluateAll(isViewportCovered))
    .toBe(true);
}

/** Runs in the map page. */
function isViewportCovered(images) {
  const boxes = images.map(image => image.getBoundingClientRect());
  for (let x = 1; x < window.innerWidth; x += 20) {
    for (let y = 1; y < window.innerHeight; y += 20) {
      const isCovered = boxes.some(
        box =>
          x > box.left - 1 &&
          x < box.right + 1 &&
          y > box.top - 1 &&
          y < box.bottom + 1,
      );
      if (!isCovered) {
        return false;
      }
    }
  }
  return true;
}

export async function listRequests(tileServer, sourceId) {
  const requests = await tileServer.getRequests();
  return requests.filter(request => request.sourceId === sourceId);
}

/** Position of the pin's tip relative to the centre of the map, in CSS pixels. */
function getPinOffset(page) {
  return getMapFrame(page)
    .locator('body')
    .evaluate(body => {
      const {x, y} = body.querySelector('.main-pin').getBoundingClientRect();
      return {x: x - window.innerWidth / 2, y: y - window.innerHeight / 2};
    });
}

export async function expectPinAt(page, expectedOffset) {
  await expect
    .poll(async () => {
      const {x, y} = await getPinOffset(page);
      return Math.hypot(x - expectedOffset.x, y - expectedOffset.y);
    })
    .toBeLessThan(2);
}

/** Drags the map by `offset` and releases it at rest, so that it does not coast. */
export async function dragMap(page, offset) {
  const start = {x: 195 - offset.x / 2, y: 330 - offset.y / 2};
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, {steps: 4});
  await page.waitForTimeout(100);
  await page.mouse.up();
}
