import type { MediaServices } from '../../src/services/media/MediaServices';
import { buildMediaUrl, SAMPLE_THUMBHASH } from './attachment';

const IMAGE_SIZE = { width: 800, height: 600 };

/** Media services without a device: pickers are cancelled, permissions granted, uploads succeed. */
export function createTestMediaServices(): MediaServices {
  return {
    mediaStore: {
      upload: async ({ mime }, _onProgress, { namespace = 'uploads' } = {}) => ({
        url: buildMediaUrl(undefined, namespace),
        mime,
        sizeBytes: 1000,
      }),
      resolveUrls: async (references) =>
        Object.fromEntries(
          references.map(({ url }) => [url, url.replace('fake://', 'https://media.example.org/')]),
        ),
    },
    mediaPicker: {
      pickPhotos: async () => [],
      pickProfilePhoto: async () => [],
      pickVideo: async () => [],
      getPendingFiles: async () => [],
    },
    mediaProcessor: {
      encodePhoto: async ({ uri }) => ({ uri, mime: 'image/jpeg', ...IMAGE_SIZE }),
      createThumbhash: async () => SAMPLE_THUMBHASH,
      readAnimationInfo: async () => null,
      removeImageMetadata: async () => null,
      removeVideoMetadata: async (file) => file,
      extractVideoFrame: async ({ uri }) => ({
        uri: `${uri}.jpg`,
        mime: 'image/jpeg',
        ...IMAGE_SIZE,
      }),
    },
    audio: {
      startRecording: async () => {
        const startedAtMs = Date.now();
        return {
          getStatus: () => ({
            isRecording: true,
            durationMs: Date.now() - startedAtMs,
            levelDb: -20,
          }),
          stopRecording: async () => ({
            uri: 'file:///cache/recording.m4a',
            mime: 'audio/mp4',
            fileName: 'Voice message.m4a',
            sizeBytes: 1000,
          }),
        };
      },
      playFile: ({ signal }) =>
        new Promise((resolve) => signal.addEventListener('abort', () => resolve('interrupted'))),
    },
    files: {
      pickFiles: async () => [],
      readBytes: async () => new Uint8Array(),
      downloadFile: async ({ fileName }) => `file:///cache/${fileName}`,
      openFile: async () => undefined,
      shareFile: async () => undefined,
      openTextFile: async () => undefined,
      shareTextFile: async () => undefined,
      findCachedImage: async () => null,
      clearDownloads: async () => undefined,
      resolveStoredUri: (uri) => uri,
      listPickedFileIds: async () => [],
      deletePickedFiles: async () => undefined,
    },
    permissions: {
      getStatus: async () => 'granted',
      request: async () => 'granted',
      openSettings: async () => undefined,
    },
    CameraPreview: () => null,
    PdfView: () => null,
  };
}
