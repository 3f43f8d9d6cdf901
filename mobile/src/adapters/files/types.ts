interface StoredFile {
  name: string;
  /** In bytes. */
  size: number;
}

export interface TransferRequest {
  url: string;
  headers?: Record<string, string>;
  /** The transfer is aborted after this long without progress. */
  timeoutMs: number;
}

/** A multipart POST request. The file is sent in the field `file`. */
export interface UploadRequest extends TransferRequest {
  mimeType: string;
  fields: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/**
 * The files of one member, in one flat directory below the document directory.
 *
 * Persist only file names. iOS moves the document directory between installs, so a URI is valid
 * only until the app restarts.
 */
export interface FileStore {
  /** Moves a temporary file, or decodes a base64 `data:` URI, to `name`. Replaces an existing file. */
  importFile(sourceUri: string, name: string): Promise<void>;
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize(name: string): Promise<number | null>;
  /** Returns the URI for displaying or sharing an existing file. */
  getUri(name: string): string;
  listFiles(): Promise<StoredFile[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  deleteAll(): Promise<void>;
  /** Rejects on a network error, a timeout or a non-2xx status, and then leaves no partial file. */
  download(name: string, request: TransferRequest): Promise<void>;
  /** Resolves for every HTTP status. Rejects on a network error, a timeout or a missing file. */
  upload(name: string, request: UploadRequest): Promise<UploadResponse>;
}
