import './test/setup/mockDeviceLibraries';
import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry, AppState} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {flushPromises} from './test/renderApp';

it('shows a fix from the location library when launched through index.js', async () => {
  AppState.currentState = 'active';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Cachette',
  );
  const PhoneApp = getComponent();
  render(<PhoneApp />);
  await flushPromises();

  const [onPosition] = Geolocation.watchPosition.mock.calls[0];
  act(() =>
    onPosition({
      coords: {
        latitude: 46.5,
        longitude: 7.25,
        accuracy: 5,
        altitude: 900,
        altitudeAccuracy: 8,
      },
      timestamp: Date.now(),
    }),
  );

  expect(screen.getByText('46.50000, 7.25000')).toBeVisible();
});
