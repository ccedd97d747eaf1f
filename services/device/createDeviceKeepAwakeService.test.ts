import '../../test/setup/mockDeviceLibraries';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createDeviceKeepAwakeService} from './createDeviceKeepAwakeService';

beforeEach(() => jest.clearAllMocks());

describe('createDeviceKeepAwakeService', () => {
  it('keeps the display on once a lock is acquired', () => {
    createDeviceKeepAwakeService().acquireWakeLock();

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('restores the display timeout when the lock is released', () => {
    const releaseLock = createDeviceKeepAwakeService().acquireWakeLock();

    releaseLock();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('keeps the display on while another lock is held', () => {
    const keepAwake = createDeviceKeepAwakeService();
    const releaseFirstLock = keepAwake.acquireWakeLock();
    keepAwake.acquireWakeLock();

    releaseFirstLock();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});
