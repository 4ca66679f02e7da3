import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import { dropWhile } from 'es-toolkit/array/dropWhile';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { splitAddresses } from '../addresses';
import { parseShareUrl, type ShareTarget } from './shareUrl';

const MAX_TARGET_COUNT = 3;

/**
 * Returns what `text` links to in this app, and `text` without those links at its start and end.
 * A link inside a sentence stays, so that the sentence is still whole.
 */
export function extractShareTargets(
  text: string,
  linkBaseUrl: string,
): { targets: ShareTarget[]; remainingText: string } {
  if (!text.includes(linkBaseUrl)) return { targets: [], remainingText: text };
  const segments = splitAddresses(text).map((segment) => ({
    text: segment.text,
    target: segment.kind === 'web' ? parseShareUrl(linkBaseUrl, segment.href) : null,
  }));
  const targets = uniqBy(
    segments.flatMap(({ target }) => target ?? []),
    ({ id }) => id,
  ).slice(0, MAX_TARGET_COUNT);
  const isRedundant = (segment: (typeof segments)[number]): boolean =>
    segment.text.trim() === '' || targets.some(({ id }) => id === segment.target?.id);
  const remainingText = dropRightWhile(dropWhile(segments, isRedundant), isRedundant)
    .map((segment) => segment.text)
    .join('')
    .trim();
  return { targets, remainingText };
}
