import '../../test/setup/mockDeviceLibraries';
import {pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {createDeviceFileService} from './createDeviceFileService';

const GPX_FILE = {
  fileName: 'final.gpx',
  mimeType: 'application/gpx+xml',
  content: '<gpx/>',
};
const DOCUMENT = {uri: 'content://downloads/7', name: 'backup.json', size: 100};

const fileService = createDeviceFileService();

beforeEach(() => jest.clearAllMocks());

describe('shareFile', () => {
  it('writes the content to the cache directory', async () => {
    await fileService.shareFile(GPX_FILE);

    expect(FileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/final.gpx',
      '<gpx/>',
    );
  });

  it('opens a share sheet whose dismissal is not a failure', async () => {
    await fileService.shareFile(GPX_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/final.gpx',
      type: 'application/gpx+xml',
      failOnCancel: false,
    });
  });

  it('encodes the file name in the URL', async () => {
    await fileService.shareFile({...GPX_FILE, fileName: 'Zürich #2?.gpx'});

    expect(Share.open.mock.lastCall[0].url).toBe(
      'file:///cache/Z%C3%BCrich%20%232%3F.gpx',
    );
  });

  it('replaces path separators in the file name', async () => {
    await fileService.shareFile({...GPX_FILE, fileName: 'Stage 1/3.gpx'});

    expect(FileSystem.writeFile.mock.lastCall[0]).toBe('/cache/Stage 1-3.gpx');
  });

  it('rejects if the file cannot be written', async () => {
    FileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(fileService.shareFile(GPX_FILE)).rejects.toThrow('ENOSPC');
  });
});

describe('pickTextFile', () => {
  it.each([
    ['android', 'content://downloads/7'],
    ['ios', 'file:///tmp/Inbox/my%20backup.json'],
  ])('reads the URI that the %s picker returns', async (_platform, uri) => {
    pick.mockResolvedValueOnce([{...DOCUMENT, uri}]);
    FileSystem.readFile.mockImplementationOnce(async path => `text of ${path}`);

    expect(await fileService.pickTextFile(100)).toEqual({
      status: 'picked',
      fileName: 'backup.json',
      content: `text of ${uri}`,
    });
  });

  it('removes a byte order mark', async () => {
    pick.mockResolvedValueOnce([DOCUMENT]);
    FileSystem.readFile.mockResolvedValueOnce('\uFEFF{}');

    expect(await fileService.pickTextFile(100)).toMatchObject({content: '{}'});
  });

  it('refuses a file above maxByteCount without reading it', async () => {
    pick.mockResolvedValueOnce([DOCUMENT]);

    expect(await fileService.pickTextFile(99)).toEqual({
      status: 'too-large',
      fileName: 'backup.json',
    });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  it('measures a file whose size the picker does not report', async () => {
    pick.mockResolvedValueOnce([{...DOCUMENT, size: null}]);
    FileSystem.stat.mockResolvedValueOnce({size: 101});

    expect(await fileService.pickTextFile(100)).toMatchObject({
      status: 'too-large',
    });
  });

  it('reports a dismissed picker as cancelled', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

    expect(await fileService.pickTextFile(100)).toEqual({status: 'cancelled'});
  });

  it('rejects on any other picker error', async () => {
    const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
    pick.mockRejectedValueOnce(error);

    await expect(fileService.pickTextFile(100)).rejects.toBe(error);
  });
});
