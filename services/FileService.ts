export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export type FilePickResult =
  | {status: 'picked'; fileName: string; content: string}
  | {status: 'too-large'; fileName: string}
  | {status: 'cancelled'};

export interface FileService {
  /** Offers `file` in the system share sheet. Dismissing it is not a failure. */
  shareFile(file: TextFile): Promise<void>;
  /** Reads a user-picked file as UTF-8 unless it exceeds `maxByteCount`. */
  pickTextFile(maxByteCount: number): Promise<FilePickResult>;
}
