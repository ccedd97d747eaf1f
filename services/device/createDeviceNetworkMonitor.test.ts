import '../../test/setup/mockDeviceLibraries';
import NetInfo from '@react-native-community/netinfo';
import {createDeviceNetworkMonitor} from './createDeviceNetworkMonitor';

function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

beforeEach(() => jest.clearAllMocks());

describe('createDeviceNetworkMonitor', () => {
  it('disables the reachability probe', () => {
    createDeviceNetworkMonitor();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it('configures the library before it adds a listener', () => {
    createDeviceNetworkMonitor();

    expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });

  it('is online before the first state arrives', () => {
    expect(createDeviceNetworkMonitor().isOnline()).toBe(true);
  });

  it.each([
    [{isConnected: true, isInternetReachable: true}, true],
    [{isConnected: true, isInternetReachable: false}, true],
    [{isConnected: null, isInternetReachable: null}, true],
    [{isConnected: false, isInternetReachable: false}, false],
  ])('maps %j to isOnline = %s', (state, expected) => {
    const monitor = createDeviceNetworkMonitor();

    emitNetworkState(state);

    expect(monitor.isOnline()).toBe(expected);
  });

  it('notifies a subscriber only when isOnline changes', () => {
    const onChange = jest.fn();
    createDeviceNetworkMonitor().subscribe(onChange);

    emitNetworkState({isConnected: true});
    emitNetworkState({isConnected: false});
    emitNetworkState({isConnected: false});

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('does not notify after unsubscribe', () => {
    const onChange = jest.fn();
    const unsubscribe = createDeviceNetworkMonitor().subscribe(onChange);

    unsubscribe();
    emitNetworkState({isConnected: false});

    expect(onChange).not.toHaveBeenCalled();
  });
});
