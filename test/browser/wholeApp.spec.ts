import {FOUNTAINS} from '../fixtures/projects';
import {encodeInCodeTable} from './codeTableActions';
import {
  expect,
  openApp,
  openTab,
  pressButton,
  seedStorage,
  test,
} from './preview';
import {getField, openProject} from './projects';

async function visitEveryTool(page) {
  await openTab(page, 'Tools');
  const toolButtons = page.getByRole('button');
  await toolButtons.first().waitFor();
  for (const toolButton of await toolButtons.all()) {
    await toolButton.click();
    await pressButton(page, 'Back');
  }
}

async function visitEveryScreen(page) {
  const tileResponse = page.waitForResponse(
    response => response.headers()['content-type'] === 'image/png',
  );
  await pressButton(page, 'Map');
  await tileResponse;
  await pressButton(page, 'Go');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Convert');
  await getField(page, 'Latitude').fill(
    'https://www.google.com/maps/@46.81347,9.27605,17z',
  );
  await encodeInCodeTable(page, 'Pigpen', 'CACHE');
  await pressButton(page, 'Back');
  await pressButton(page, 'Draw');
  await visitEveryTool(page);
  await openProject(page, FOUNTAINS.name);
  await openTab(page, 'Info');
  await pressButton(page, 'Legal notice');
  await pressButton(page, 'Open-source licences');
}

test('a tour of the app requests only the preview files and tiles', async ({
  page,
}) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));
  await seedStorage(page, {'projects:v1': [FOUNTAINS]});
  await openApp(page);

  await visitEveryScreen(page);

  const {tileOrigins} = await page.evaluate(() => window.tileServerSession);
  const expectedOrigins = [
    new URL(page.url()).origin,
    ...Object.values(tileOrigins),
  ];
  expect(
    requestUrls.filter(url => !expectedOrigins.includes(new URL(url).origin)),
  ).toEqual([]);
});

test('start-up evaluates no generated asset', async ({page}) => {
  await openApp(page);

  // `__r` is Metro's module registry.
  const moduleNames = await page.evaluate(() =>
    [...window.__r.getModules().values()]
      .filter(module => module.isInitialized)
      .map(module => module.verboseName),
  );

  expect(moduleNames.filter(name => name.startsWith('assets/')).sort()).toEqual(
    ['assets/palette.ts', 'assets/theme.ts'],
  );
});
