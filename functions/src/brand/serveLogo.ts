import { AVATAR_MIMES, parseMediaUrl, SECOND_MS, toBrand } from '@clubroom/domain';
import type { Response } from 'express';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readAppearance } from './readBrand';

const DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;
/** A path always has the same content. The CDN drops a replaced logo within a day. */
const LOGO_CACHE_CONTROL = 'public, max-age=31536000, s-maxage=86400, immutable';

/** Sends the current logo from the private bucket if `path` names it. */
export async function serveLogo(
  context: FunctionsContext,
  path: string,
  response: Response,
): Promise<Response> {
  const appearance = await readAppearance(context);
  const object = parseMediaUrl(appearance.logoUrl ?? '');
  if (!object || path !== toBrand(appearance).logoPath) return response.sendStatus(404);

  const download = await fetch(await context.objectStorage.signDownload(object.objectKey), {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  const content = Buffer.from(await download.arrayBuffer());
  const mime = AVATAR_MIMES.find((type) => type === download.headers.get('content-type'));
  if (!download.ok || mime === undefined) return response.sendStatus(502);
  return response.set('Cache-Control', LOGO_CACHE_CONTROL).type(mime).send(content);
}
