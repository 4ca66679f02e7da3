export const APP_URL_SCHEME = 'clubroom';

/** Returns the public link of a post or event. It opens the app where that is installed. */
export function getShareUrl(
  linkBaseUrl: string,
  collection: 'posts' | 'events',
  id: string,
): string {
  return `${linkBaseUrl}/${collection}/${id}`;
}
