import {readFile} from 'node:fs/promises';
import {CHAPEL, RIDGE} from '../fixtures/projects';
import {pressMenuItem, restoreFile} from './importExport';
import {
  expect,
  getVisibleText,
  openApp,
  pressButton,
  seedStorage,
  test,
} from './preview';
import {
  getField,
  getProjectRow,
  openProject,
  openProjectList,
} from './projects';

async function downloadText(page, menuName, title) {
  const download = page.waitForEvent('download');
  await pressMenuItem(page, menuName, title);
  return readFile(await (await download).path(), 'utf8');
}

/** Runs in the page. */
function readWaypointNames(gpxText) {
  const gpx = new DOMParser().parseFromString(gpxText, 'application/xml');
  return [...gpx.querySelectorAll('wpt > name')].map(name => name.textContent);
}

test('the GPX file holds the solved stages, with markup as text', async ({
  page,
}) => {
  await seedStorage(page, {'projects:v1': [{...CHAPEL, name: 'Hill <b>&'}]});
  await openApp(page);
  await openProject(page, 'Hill');

  const gpxText = await downloadText(page, 'Project menu', 'Share as GPX');

  expect(await page.evaluate(readWaypointNames, gpxText)).toEqual([
    'Village church - Hill <b>&',
    'Wayside cross - Hill <b>&',
  ]);
});

test('a backup brings back a deleted project and duplicates no other', async ({
  page,
}) => {
  await seedStorage(page, {'projects:v1': [RIDGE, CHAPEL]});
  await openApp(page);
  await openProjectList(page);
  const backupText = await downloadText(page, 'Import and export', 'Back up');
  await getProjectRow(page, RIDGE.name).click();
  await pressMenuItem(page, 'Project menu', 'Delete project');
  await pressButton(page, 'Delete');

  await restoreFile(page, 'backup.json', backupText);

  await expect(getVisibleText(page, '1 project added')).toBeVisible();
  await expect(
    getVisibleText(page, '1 project was already here'),
  ).toBeVisible();
  await page.reload();
  await openProject(page, RIDGE.name);
  await expect(getField(page, 'Value of A')).toHaveValue('8');
});
