import type { PickedFile } from './LocalFile';

export interface DownloadRequest {
  downloadUrl: string;
  /** Identifies the cached copy. */
  objectKey: string;
  fileName: string;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface FileService {
  /** Opens the document picker. Resolves to an empty array if the member cancels. */
  pickFiles: (options?: { mimeTypes?: string[]; isMultiple?: boolean }) => Promise<PickedFile[]>;
  /** Loads the whole file at `uri` into memory, so check its `sizeBytes` first. */
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Streams an object to the cache, unless it is there, and returns its local URI. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
  /** Hands the file at `uri` to the system, to open or save. */
  shareFile: (file: { uri: string; fileName: string; mime: string }) => Promise<void>;
  shareTextFile: (file: { text: string; fileName: string; mime: string }) => Promise<void>;
  /** Deletes downloaded files and cached images. */
  clearCache: () => Promise<void>;
}
