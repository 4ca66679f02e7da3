import type { Request } from 'firebase-functions/https';

/** Google's front end appends the peer address; a client can forge the entries before it. */
export function getIpAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}

/** Behind Hosting the peer is a proxy, and the CDN names the visitor. A client can forge this. */
export function getVisitorIpAddress(request: Request): string {
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-2)?.trim();
  return request.get('fastly-client-ip') ?? forwardedAddress ?? getIpAddress(request);
}
