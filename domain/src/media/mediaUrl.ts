import { uniq } from 'es-toolkit/array/uniq';

export const OBJECT_NAMESPACES = ['uploads', 'avatars'] as const;

export type ObjectNamespace = (typeof OBJECT_NAMESPACES)[number];

interface MediaObject {
  objectKey: string;
  namespace: ObjectNamespace;
  memberId: string;
}

const MEDIA_URL_PATTERN = /^[a-z\d]{1,16}:\/\/((uploads|avatars)\/([\da-f-]{36})\/[\da-f-]{36})$/;

/** Returns the prefix of every object key of `memberId` in `namespace`, with its trailing slash. */
export function getObjectKeyPrefix(namespace: ObjectNamespace, memberId: string): string {
  return `${namespace}/${memberId}/`;
}

export function formatMediaUrl(urlScheme: string, objectKey: string): string {
  return `${urlScheme}://${objectKey}`;
}

/** Parses the stable reference `<scheme>://<namespace>/<memberId>/<uuid>`, or returns null. */
export function parseMediaUrl(url: string): MediaObject | null {
  const [, objectKey, namespace, memberId] = MEDIA_URL_PATTERN.exec(url) ?? [];
  if (objectKey === undefined || memberId === undefined) return null;
  return { objectKey, namespace: namespace === 'avatars' ? 'avatars' : 'uploads', memberId };
}

/**
 * Returns the object key of `url` if `memberId` owns it in `namespace`, else null. Clients write
 * attachment URLs themselves, so this check precedes every signature and every deletion.
 */
export function getOwnedObjectKey(
  url: string,
  namespace: ObjectNamespace,
  memberId: string,
): string | null {
  const object = parseMediaUrl(url);
  return object?.namespace === namespace && object.memberId === memberId ? object.objectKey : null;
}

export function listUploaderIds(urls: readonly string[]): string[] {
  return uniq(urls.flatMap((url) => parseMediaUrl(url)?.memberId ?? []));
}

/** Lists the object and thumbnail references of `attachments`. */
export function listAttachmentUrls(
  attachments: readonly { url: string; thumbnailUrl: string | null }[],
): string[] {
  return attachments.flatMap(({ url, thumbnailUrl }) =>
    thumbnailUrl === null ? [url] : [url, thumbnailUrl],
  );
}
