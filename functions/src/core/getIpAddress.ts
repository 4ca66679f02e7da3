import type { Request } from 'firebase-functions/https';

/** Google's front end appends the peer address; a client can forge the entries before it. */
export function getIpAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}
