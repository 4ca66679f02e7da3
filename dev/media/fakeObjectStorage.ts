import type { ObjectStorage } from '../../functions/src/services/ObjectStorage';
import { endpoints } from '../endpoints/nodeEndpoints';
import { fetchJson, sendRequest } from '../server/sendRequest';
import { signObjectRequest } from './signObjectRequest';

const MEDIA_URL = `${endpoints.devServerUrl}/media`;

function getSignedUrl(method: 'GET' | 'PUT', objectKey: string, headerValues?: string[]): string {
  const signature = signObjectRequest(method, objectKey, headerValues);
  return `${MEDIA_URL}/objects/${objectKey}?signature=${signature}`;
}

export const fakeObjectStorage: ObjectStorage = {
  urlScheme: 'fake',
  detectVersioning: () => Promise.resolve(false),
  signUpload: ({ objectKey, mime, sizeBytes }) =>
    Promise.resolve({
      uploadUrl: getSignedUrl('PUT', objectKey, [mime, String(sizeBytes)]),
      headers: { 'content-type': mime },
    }),
  signDownload: (objectKey) => Promise.resolve(getSignedUrl('GET', objectKey)),
  readObjectSize: (objectKey) => fetchJson(`${MEDIA_URL}/sizes/${objectKey}`),
  copyObject: async (sourceKey, objectKey) => {
    await sendRequest('POST', `${MEDIA_URL}/copies`, [sourceKey, objectKey]);
  },
  listObjectKeys: (prefix) => fetchJson(`${MEDIA_URL}/keys?prefix=${encodeURIComponent(prefix)}`),
  deleteObjects: async (objectKeys) => {
    await sendRequest('POST', `${MEDIA_URL}/deletions`, objectKeys);
  },
};
