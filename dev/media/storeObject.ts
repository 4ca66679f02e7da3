import { formatMediaUrl } from '@clubroom/domain';
import { fakeObjectStorage } from './fakeObjectStorage';

/** Uploads `content` to the dev server and returns its stable `fake://` reference. */
export async function storeObject(
  objectKey: string,
  mime: string,
  content: Uint8Array,
): Promise<string> {
  const request = { objectKey, mime, sizeBytes: content.byteLength };
  const { uploadUrl, headers } = await fakeObjectStorage.signUpload(request);
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers,
    body: new Uint8Array(content),
  });
  if (!response.ok) throw new Error(`Upload of ${objectKey} returned ${response.status}`);
  return formatMediaUrl(fakeObjectStorage.urlScheme, objectKey);
}
