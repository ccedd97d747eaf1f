import {Share} from 'react-native';
import {createDeviceShareService} from './createDeviceShareService';

describe('createDeviceShareService', () => {
  it('passes the whole text as message, because Android drops url', async () => {
    const message = '47, 8\nhttps://www.openstreetmap.org/?mlat=47&mlon=8';
    jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

    await createDeviceShareService().shareText(message);

    expect(Share.share).toHaveBeenLastCalledWith({message});
  });

  it('resolves when the iOS sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});

    await expect(
      createDeviceShareService().shareText('47, 8'),
    ).resolves.toBeUndefined();
  });
});
