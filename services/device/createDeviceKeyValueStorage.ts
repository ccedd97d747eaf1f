import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../KeyValueStorage';

/** Names the database file on the device. Changing it orphans all stored data. */
const DATABASE_NAME = 'cachette';

export function createDeviceKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
