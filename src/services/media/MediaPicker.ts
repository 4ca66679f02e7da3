import type { PickedFile } from './LocalFile';

export type PhotoSource = 'camera' | 'library';

/** Each method resolves to an empty array if the member cancels. */
export interface MediaPicker {
  /** Not every picker enforces `maxCount`. The camera returns one photo. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PickedFile[]>;
  /** Picks one photo and offers the system's square crop. */
  pickProfilePhoto: (source: PhotoSource) => Promise<PickedFile[]>;
  pickVideo: () => Promise<PickedFile[]>;
  /** Returns the result of the last picker if Android destroyed the activity that opened it. */
  getPendingFiles: () => Promise<PickedFile[]>;
}
