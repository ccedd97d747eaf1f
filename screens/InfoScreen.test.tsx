import {screen} from '@testing-library/react-native';
import {
  openTab,
  pickOption,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  setIsAppActive,
} from '../test/renderApp';

async function renderInfo() {
  const services = await renderApp();
  await openTab('Info');
  return services;
}

describe('settings', () => {
  it('applies the length unit at once', async () => {
    await renderInfo();

    await pressControl('radio', 'Feet');
    await openTab('Location');

    expect(screen.getByText('1339 ft')).toBeVisible();
  });

  it('applies the language at once', async () => {
    await renderInfo();

    await pickOption('Language', 'de');

    expect(screen.getByText('Längeneinheit')).toBeVisible();
  });

  it('keeps the map resolution across a relaunch', async () => {
    const services = await renderInfo();

    await pressControl('radio', 'High');
    await relaunchApp(services);
    await openTab('Info');

    expect(screen.getByRole('radio', {name: 'High'})).toBeChecked();
  });

  it.each([
    [['it', 'fr', 'de'], 'Outils'],
    [['ja'], 'Code Tables'],
  ])(
    'selects the first supported system language of %j',
    async (languageCodes, tabName) => {
      await renderApp({
        localeProvider: {getLanguageCodes: () => languageCodes},
      });

      expect(screen.getByRole('tab', {name: tabName})).toBeVisible();
    },
  );
});

describe('a failed write', () => {
  async function changeSettingWithFailingStorage() {
    const services = await renderInfo();
    services.storage.failsWrites = true;
    await pressControl('radio', 'Feet');
    await setIsAppActive(services, false);
    return services;
  }

  it('shows an inline error', async () => {
    await changeSettingWithFailingStorage();

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
  });

  it('is repeated by Retry', async () => {
    const {storage} = await changeSettingWithFailingStorage();

    storage.failsWrites = false;
    await pressButton('Retry');

    expect(storage.readJson('settings:v1').lengthUnit).toBe('ft');
  });
});

describe('links', () => {
  it('requests the review prompt', async () => {
    const {review} = await renderInfo();

    await pressButton('Rate the app');

    expect(review.requestReview).toHaveBeenCalled();
  });

  it('offers the store page after a review request', async () => {
    const {review} = await renderInfo();

    await pressButton('Rate the app');
    await pressButton(/^Open the store page/);

    expect(review.openStorePage).toHaveBeenCalled();
  });

  it('opens the support site', async () => {
    const {linking} = await renderInfo();

    await pressButton('Support');

    expect(linking.openUrl).toHaveBeenCalledWith(
      'https://cachette.example/support',
    );
  });

  it('reports a link that no app can open', async () => {
    const {linking} = await renderInfo();
    linking.openUrl.mockRejectedValue(new Error('No handler.'));

    await pressButton('Support');

    expect(
      screen.getByText('No app on this phone could open this.'),
    ).toBeOnTheScreen();
  });

  it('explains in the legal notice what tile requests reveal', async () => {
    await renderInfo();

    await pressButton('Legal notice');

    expect(screen.getByText(/sees your IP address/)).toBeVisible();
  });
});
