import {BackHandler} from 'react-native';
import type {BackButtonMonitor} from '../BackButtonMonitor';

export function createDeviceBackButtonMonitor(): BackButtonMonitor {
  return {
    interceptPress(onPress) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
