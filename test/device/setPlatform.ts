import {Platform} from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;

/** Sets `Platform.OS` until the next call in the same test file. */
export function setPlatform(platform: (typeof PLATFORMS)[number]): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
