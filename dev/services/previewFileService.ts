import type {FileService} from '../../services/FileService';

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Shares a file as a download, and picks one through the browser's dialog. */
export const previewFileService: FileService = {
  async shareFile({fileName, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async pickTextFile(maxByteCount) {
    const file = await pickFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    if (file.size > maxByteCount) {
      return {status: 'too-large', fileName: file.name};
    }
    return {status: 'picked', fileName: file.name, content: await file.text()};
  },
};
