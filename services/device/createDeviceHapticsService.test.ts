import '../../test/setup/mockDeviceLibraries';
import {trigger} from 'react-native-haptic-feedback';
import {setPlatform} from '../../test/device/setPlatform';
import {createDeviceHapticsService} from './createDeviceHapticsService';

describe('createDeviceHapticsService', () => {
  it.each([
    ['android', 'virtualKey'],
    ['ios', 'impactLight'],
  ])('plays a tap on %s as %s', (platform, expectedType) => {
    setPlatform(platform);

    createDeviceHapticsService().triggerTap();

    expect(trigger).toHaveBeenLastCalledWith(expectedType);
  });

  it('plays a success as notificationSuccess', () => {
    createDeviceHapticsService().triggerSuccess();

    expect(trigger).toHaveBeenLastCalledWith('notificationSuccess');
  });
});
