import { DomainError } from '@clubroom/domain';
import { rgbaToThumbHash } from 'thumbhash';
import { encodeImage, encodePhoto } from '../../../src/services/device/media/encodeImage';
import { eraseImageMetadata } from '../../../src/services/media/image/eraseImageMetadata';
import { readAnimationInfo } from '../../../src/services/media/image/readAnimationInfo';
import type { LocalFile } from '../../../src/services/media/LocalFile';
import { THUMBHASH_VARIANT, type MediaProcessor } from '../../../src/services/media/MediaProcessor';
import { eraseVideoMetadata } from '../../../src/services/media/video/eraseVideoMetadata';
import { createMemoryFile } from '../createMemoryFile';
import { browserFileService } from './browserFileService';

function createLocalFile(bytes: BlobPart, mime: string): LocalFile {
  return { uri: URL.createObjectURL(new Blob([bytes], { type: mime })), mime };
}

export const browserMediaProcessor: MediaProcessor = {
  encodePhoto,

  async createThumbhash(file) {
    const { uri, width, height } = await encodePhoto(file, THUMBHASH_VARIANT);
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(await createImageBitmap(await (await fetch(uri)).blob()), 0, 0);
    const pixels = context?.getImageData(0, 0, width, height).data ?? [];
    return btoa(String.fromCharCode(...rgbaToThumbHash(width, height, pixels)));
  },

  readAnimationInfo: async ({ uri }) =>
    readAnimationInfo(createMemoryFile(await browserFileService.readBytes(uri))),

  async removeImageMetadata({ uri, mime }) {
    const bytes = new Uint8Array(await browserFileService.readBytes(uri));
    return eraseImageMetadata(createMemoryFile(bytes), mime) ? createLocalFile(bytes, mime) : null;
  },

  async removeVideoMetadata({ uri, mime }) {
    const bytes = new Uint8Array(await browserFileService.readBytes(uri));
    eraseVideoMetadata(createMemoryFile(bytes));
    return createLocalFile(bytes, mime);
  },

  async extractVideoFrame({ uri }, variant) {
    const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
    await new Promise((resolve, reject) => {
      // A detached element has a drawable frame only after a seek.
      video.onloadeddata = () => (video.currentTime = 0);
      video.onseeked = resolve;
      video.onerror = () => reject(new DomainError('unsupported_video', video.error?.message));
    });
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return encodeImage(URL.createObjectURL(await canvas.convertToBlob()), variant);
  },
};
