import type { PickedFile } from './LocalFile';

interface DownloadRequest {
  /** The stable reference, which identifies the cached copy. */
  url: string;
  /** Called only if there is no cached copy. */
  getDownloadUrl: () => Promise<string>;
  fileName: string;
  onProgress: (receivedBytes: number) => void;
  signal: AbortSignal;
}

export interface TextFile {
  text: string;
  fileName: string;
  mime: string;
}

export interface FileService {
  /** Opens the document picker. Resolves to an empty array if the member cancels. */
  pickFiles: (options?: { mimeTypes?: string[]; isMultiple?: boolean }) => Promise<PickedFile[]>;
  /** Loads the whole file at `uri` into memory, so check its `sizeBytes` first. */
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Streams an object to the cache, unless it is there, and returns its local URI. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
  /** Opens `file` in another app, or in the share sheet if the system offers none. */
  openFile: (file: Omit<PickedFile, 'sizeBytes'>) => Promise<void>;
  shareFile: (file: Omit<PickedFile, 'sizeBytes'>) => Promise<void>;
  openTextFile: (file: TextFile) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Returns the local URI of the image cached under the stable reference `url`, or null. */
  findCachedImage: (url: string) => Promise<string | null>;
  /** Deletes cached images and downloaded files. */
  clearDownloads: () => Promise<void>;
  /** Returns the current URI of a picked file whose `uri` was stored by an earlier launch. */
  resolveStoredUri: (uri: string) => string;
  /** Lists the copies of picked, recorded and resized files. An id is a unique part of the URI. */
  listPickedFileIds: () => Promise<string[]>;
  deletePickedFiles: (fileIds: string[]) => Promise<void>;
}
