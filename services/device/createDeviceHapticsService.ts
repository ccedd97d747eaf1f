import {Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import type {HapticsService} from '../HapticsService';

export function createDeviceHapticsService(): HapticsService {
  return {
    // Unlike `impactLight`, `virtualKey` follows Android's touch feedback setting.
    triggerTap: () =>
      trigger(Platform.OS === 'android' ? 'virtualKey' : 'impactLight'),
    triggerSuccess: () => trigger('notificationSuccess'),
  };
}
