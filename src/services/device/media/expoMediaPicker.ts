import { normalizeMime, sanitizeFileName } from '@clubroom/domain';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { createSerialQueue } from '../../createSerialQueue';
import type { PickedFile } from '../../media/LocalFile';
import type { MediaPicker, PhotoSource } from '../../media/MediaPicker';

/** A camera capture has no file name, and some Android providers report no type. */
const PHOTO_DEFAULTS = { fileName: 'photo.jpg', mime: 'image/jpeg' };
const VIDEO_DEFAULTS = { fileName: 'video.mp4', mime: 'video/mp4' };

/** The native module returns a pending result once, and possibly not to the form that it is for. */
let pendingFiles: PickedFile[] = [];
const runExclusively = createSerialQueue();

function toPickedFile(asset: ImagePickerAsset): PickedFile {
  const defaults = asset.type === 'video' ? VIDEO_DEFAULTS : PHOTO_DEFAULTS;
  return {
    uri: asset.uri,
    fileName: sanitizeFileName(asset.fileName ?? defaults.fileName),
    mime: normalizeMime(asset.mimeType ?? defaults.mime),
    sizeBytes: asset.fileSize ?? new File(asset.uri).size,
  };
}

async function launchPicker(
  source: PhotoSource,
  options: ImagePickerOptions,
): Promise<PickedFile[]> {
  pendingFiles = [];
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch(options);
  return assets?.map(toPickedFile) ?? [];
}

export const expoMediaPicker: MediaPicker = {
  pickPhotos: (source, maxCount) =>
    launchPicker(source, {
      mediaTypes: ['images'],
      allowsMultipleSelection: source === 'library' && maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }),
  pickProfilePhoto: (source) =>
    launchPicker(source, { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] }),
  pickVideo: () =>
    launchPicker('library', { mediaTypes: ['videos'], shouldDownloadFromNetwork: true }),
  getPendingFiles: () =>
    runExclusively(async () => {
      const result = await getPendingResultAsync();
      if (result && 'assets' in result) pendingFiles = result.assets?.map(toPickedFile) ?? [];
      return pendingFiles;
    }),
};
