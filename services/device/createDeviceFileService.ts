import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import type {FilePickResult, FileService, TextFile} from '../FileService';

const PATH_SEPARATOR_PATTERN = /\//g;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

export function createDeviceFileService(): FileService {
  return {shareFile, pickTextFile};
}

async function shareFile(file: TextFile): Promise<void> {
  const fileName = file.fileName.replace(PATH_SEPARATOR_PATTERN, '-');
  // react-native-share's Android file provider exposes the cache directory.
  // The file stays there: the receiving app may read it after the sheet closes.
  await FileSystem.writeFile(`${Dirs.CacheDir}/${fileName}`, file.content);
  await Share.open({
    url: `file://${Dirs.CacheDir}/${encodeURIComponent(fileName)}`,
    type: file.mimeType,
    failOnCancel: false,
  });
}

async function pickTextFile(maxByteCount: number): Promise<FilePickResult> {
  const document = await pickDocument();
  if (document === null) {
    return {status: 'cancelled'};
  }
  const fileName = document.name ?? '';
  const byteCount = document.size ?? (await FileSystem.stat(document.uri)).size;
  if (byteCount > maxByteCount) {
    return {status: 'too-large', fileName};
  }
  const text = await FileSystem.readFile(document.uri);
  const content = text.replace(BYTE_ORDER_MARK_PATTERN, '');
  return {status: 'picked', fileName, content};
}

/** Resolves to null if the user dismisses the picker. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: document providers do not agree on the MIME type of JSON.
    const [document] = await pick({mode: 'import'});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
