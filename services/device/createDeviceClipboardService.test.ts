import '../../test/setup/mockDeviceLibraries';
import Clipboard from '@react-native-clipboard/clipboard';
import {PLATFORMS, setPlatform} from '../../test/device/setPlatform';
import {createDeviceClipboardService} from './createDeviceClipboardService';

describe('createDeviceClipboardService', () => {
  it.each(PLATFORMS)('reads the clipboard on %s', async platform => {
    setPlatform(platform);
    Clipboard.getString.mockResolvedValueOnce('47.37212, 8.54268');

    expect(await createDeviceClipboardService().readText()).toBe(
      '47.37212, 8.54268',
    );
  });

  it('reads an Android clip without text as empty', async () => {
    setPlatform('android');
    Clipboard.getString.mockResolvedValueOnce('null');

    expect(await createDeviceClipboardService().readText()).toBe('');
  });

  it('writes to the clipboard', () => {
    createDeviceClipboardService().writeText('Trbpnpur');

    expect(Clipboard.setString).toHaveBeenCalledWith('Trbpnpur');
  });
});
