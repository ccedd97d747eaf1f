import {screen} from '@testing-library/react-native';
import {createFakeLocationSource} from './test/fakes/createFakeLocationSource';
import {pressButton, renderApp} from './test/renderApp';

describe('after an uncaught error', () => {
  function renderCrashedApp() {
    const locationSource = createFakeLocationSource();
    jest.spyOn(locationSource, 'watchPosition').mockImplementationOnce(() => {
      throw new Error('Scripted native failure.');
    });
    return renderApp({locationSource});
  }

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('the error details can be copied', async () => {
    const {clipboard} = await renderCrashedApp();

    await pressButton('Copy error details');

    expect(clipboard.text).toContain('Scripted native failure.');
  });

  it('the app can start again', async () => {
    await renderCrashedApp();

    await pressButton('Start again');

    expect(screen.getByText('47.37212, 8.54268')).toBeVisible();
  });
});
