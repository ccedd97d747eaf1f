import {Share} from 'react-native';
import type {ShareService} from '../ShareService';

export function createDeviceShareService(): ShareService {
  return {
    async shareText(message) {
      await Share.share({message});
    },
  };
}
