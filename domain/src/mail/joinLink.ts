import { emailSchema } from '../email';

export const JOIN_PATH = '/join';

const JOIN_LINK_PATTERN = new RegExp(`^[^?#]*${JOIN_PATH}/?\\?([^#]*)`);

/** Returns the path of the link that fills in `email` at sign-in. It holds no secret. */
export function getJoinPath(email: string): string {
  return `${JOIN_PATH}?${new URLSearchParams({ email }).toString()}`;
}

/** Returns the address in `url`, a URL or a path, or null if it is no valid join link. */
export function parseJoinLink(url: string): string | null {
  const query = JOIN_LINK_PATTERN.exec(url)?.[1];
  if (query === undefined) return null;
  return emailSchema.safeParse(new URLSearchParams(query).get('email')).data ?? null;
}
