import { SIGN_IN_PATH_PREFIX } from '../auth/emailCode';
import { JOIN_PATH } from '../mail/joinLink';

export const APP_URL_SCHEME = 'clubroom';

/** The paths of the link domain that open in the app. */
export const APP_LINK_PATH_PREFIXES = [
  '/posts/',
  '/events/',
  '/groups/',
  '/members/',
  '/invitations/',
  JOIN_PATH,
  SIGN_IN_PATH_PREFIX,
];

const SHARED_COLLECTIONS = ['posts', 'events', 'groups', 'members', 'invitations'] as const;
const SHARE_PATH_PATTERN = /^\/(\w+)\/([\da-f-]{36})\/?(?:[?#].*)?$/;

export interface ShareTarget {
  collection: (typeof SHARED_COLLECTIONS)[number];
  /** For an invitation, its secret. */
  id: string;
}

/** Returns the public link of a document. It opens the app where that is installed. */
export function getShareUrl(
  linkBaseUrl: string,
  collection: ShareTarget['collection'],
  id: string,
): string {
  return `${linkBaseUrl}/${collection}/${id}`;
}

/** The inverse of `getShareUrl`. Returns null for any other `url`. */
export function parseShareUrl(linkBaseUrl: string, url: string): ShareTarget | null {
  if (!url.startsWith(linkBaseUrl)) return null;
  const [, name, id] = SHARE_PATH_PATTERN.exec(url.slice(linkBaseUrl.length)) ?? [];
  const collection = SHARED_COLLECTIONS.find((candidate) => candidate === name);
  return collection && id ? { collection, id } : null;
}
