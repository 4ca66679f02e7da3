import { SIGN_IN_PATH_PREFIX } from '../auth/emailCode';

export const APP_URL_SCHEME = 'clubroom';

/** The paths of the link domain that open in the app. */
export const APP_LINK_PATH_PREFIXES = [
  '/posts/',
  '/events/',
  '/groups/',
  '/members/',
  SIGN_IN_PATH_PREFIX,
];

/** Returns the public link of a document. It opens the app where that is installed. */
export function getShareUrl(
  linkBaseUrl: string,
  collection: 'posts' | 'events' | 'groups' | 'members',
  id: string,
): string {
  return `${linkBaseUrl}/${collection}/${id}`;
}
