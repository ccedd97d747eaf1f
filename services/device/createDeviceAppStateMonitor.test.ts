import {AppState} from 'react-native';
import {createDeviceAppStateMonitor} from './createDeviceAppStateMonitor';

beforeEach(() => jest.clearAllMocks());

describe('createDeviceAppStateMonitor', () => {
  it.each([
    ['active', true],
    ['unknown', true],
    [null, true],
    ['inactive', false],
    ['background', false],
  ])('maps the state %s to isActive = %s', (state, expected) => {
    AppState.currentState = state;

    expect(createDeviceAppStateMonitor().isActive()).toBe(expected);
  });

  it('subscribes to state changes', () => {
    const onChange = jest.fn();

    createDeviceAppStateMonitor().subscribe(onChange);

    expect(AppState.addEventListener).toHaveBeenCalledWith('change', onChange);
  });

  it('removes the listener on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({remove});
    const unsubscribe = createDeviceAppStateMonitor().subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
