import { DomainError, SECOND_MS } from '@clubroom/domain';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { FileMode } from 'expo-file-system';
import { Image } from 'expo-image';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { eraseImageMetadata } from '../../media/image/eraseImageMetadata';
import { readAnimationInfo } from '../../media/image/readAnimationInfo';
import { THUMBHASH_VARIANT, type MediaProcessor } from '../../media/MediaProcessor';
import type { RandomAccessFile } from '../../media/randomAccessFile';
import { eraseVideoMetadata } from '../../media/video/eraseVideoMetadata';
import { encodeImage, encodePhoto } from './encodeImage';
import { getExistingFile } from './getExistingFile';

const VIDEO_LOAD_TIMEOUT_MS = 10 * SECOND_MS;
/** On iOS, `generateThumbhashAsync` never settles if it cannot load the image. */
const THUMBHASH_TIMEOUT_MS = 5 * SECOND_MS;

/** On iOS a player returns no thumbnails until its source has loaded. */
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new DomainError('unsupported_video', error?.message));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

/** `accessFile` may write in place: the pickers and the camera all return a copy in the app's cache. */
function withOpenFile<TResult>(
  uri: string,
  accessFile: (file: RandomAccessFile) => TResult,
): TResult {
  const file = getExistingFile(uri);
  const handle = file.open(FileMode.ReadWrite);
  try {
    return accessFile({
      sizeBytes: file.size,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      writeBytes(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
    });
  } finally {
    handle.close();
  }
}

export const deviceMediaProcessor: MediaProcessor = {
  encodePhoto: async ({ uri, mime }, variant) =>
    encodePhoto({ uri: getExistingFile(uri).uri, mime }, variant),

  async createThumbhash(file) {
    const { uri } = await encodePhoto(file, THUMBHASH_VARIANT);
    return withTimeout(() => Image.generateThumbhashAsync(uri), THUMBHASH_TIMEOUT_MS);
  },

  readAnimationInfo: ({ uri }) => Promise.resolve(withOpenFile(uri, readAnimationInfo)),

  removeImageMetadata(image) {
    const isErased = withOpenFile(image.uri, (file) => eraseImageMetadata(file, image.mime));
    return Promise.resolve(isErased ? image : null);
  },

  removeVideoMetadata(video) {
    withOpenFile(video.uri, eraseVideoMetadata);
    return Promise.resolve(video);
  },

  async extractVideoFrame({ uri }, variant) {
    const player = createVideoPlayer(null);
    try {
      await withTimeout(() => loadVideo(player, uri), VIDEO_LOAD_TIMEOUT_MS);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (frame === undefined) throw new DomainError('unsupported_video', 'no frame at time 0');
      return await encodeImage(frame, variant).finally(() => frame.release());
    } finally {
      player.release();
    }
  },
};
