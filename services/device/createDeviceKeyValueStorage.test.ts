import '../../test/setup/mockDeviceLibraries';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createDeviceKeyValueStorage} from './createDeviceKeyValueStorage';

describe('createDeviceKeyValueStorage', () => {
  it('reads an absent key as null', async () => {
    expect(await createDeviceKeyValueStorage().getItem('absent')).toBeNull();
  });

  it('writes to the database named cachette', async () => {
    await createDeviceKeyValueStorage().setItem('projects:v1', '[]');

    expect(await createAsyncStorage('cachette').getItem('projects:v1')).toBe(
      '[]',
    );
  });
});
