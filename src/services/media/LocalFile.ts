/** A file on this device. Its content stays on disk. */
export interface LocalFile {
  uri: string;
  mime: string;
}

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

/** A file that the member picked or recorded. */
export interface PickedFile extends LocalFile {
  fileName: string;
  sizeBytes: number;
}
