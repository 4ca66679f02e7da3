import { z } from 'zod';
import { createLineSchema } from './text';

const SCHEME_PATTERN = /^https?:\/\//i;
/** Allows no credentials, with which an address could pose as another host. */
const WEB_URL_PATTERN =
  /^https?:\/\/[\p{L}\p{M}\p{N}-]+(?:\.[\p{L}\p{M}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?$/u;

function normalizeScheme(address: string): string {
  if (address === '') return address;
  const scheme = SCHEME_PATTERN.exec(address)?.[0].toLowerCase() ?? 'https://';
  return scheme + address.replace(SCHEME_PATTERN, '');
}

/** Accepts an http(s) URL, or '' if `isOptional`. A URL without a scheme gets `https`. */
export function createWebUrlSchema(
  maxLength: number,
  { isOptional = false } = {},
): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .overwrite(normalizeScheme)
    .pipe(createLineSchema(maxLength))
    .refine((url) => WEB_URL_PATTERN.test(url) || (isOptional && url === ''), 'invalid_website');
}
