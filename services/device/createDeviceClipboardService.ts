import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import type {ClipboardService} from '../ClipboardService';

/** What the library reads on Android from a clip without text, such as an image. */
const ANDROID_MISSING_TEXT = 'null';

export function createDeviceClipboardService(): ClipboardService {
  return {
    async readText() {
      const text = await Clipboard.getString();
      return Platform.OS === 'android' && text === ANDROID_MISSING_TEXT
        ? ''
        : text;
    },
    writeText: text => Clipboard.setString(text),
  };
}
