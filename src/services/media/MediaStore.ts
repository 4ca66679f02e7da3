import type { ObjectNamespace } from '@clubroom/domain';
import type { LocalFile } from './LocalFile';

interface UploadedFile {
  /** The stable reference `<scheme>://<objectKey>`. */
  url: string;
  mime: string;
  sizeBytes: number;
}

export interface UploadOptions {
  /** Defaults to `uploads`. */
  namespace?: ObjectNamespace;
  signal?: AbortSignal;
}

export interface MediaReference {
  url: string;
  /** The document that grants access to `url`. Avatars and the member's own uploads need none. */
  documentPath?: string;
}

export interface MediaStore {
  /** `onProgress` receives the transferred fraction, from 0 to 1. */
  upload: (
    file: LocalFile,
    onProgress: (fraction: number) => void,
    options?: UploadOptions,
  ) => Promise<UploadedFile>;
  /** Returns signed download URLs by stable reference. An inaccessible reference is absent. */
  resolveUrls: (references: MediaReference[]) => Promise<Record<string, string>>;
}
