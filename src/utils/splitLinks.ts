import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';
import { tokenize } from 'linkifyjs';

/** Most text has no dot inside a word and no run of digits, and skips both parsers. */
const ADDRESS_CANDIDATE_PATTERN = /[^\s.]\.[^\s.]|:\/\//;
const PHONE_CANDIDATE_PATTERN = /\d(?:[ \u00A0()./-]{0,3}\d){6}/;
const WEB_URL_PATTERN = /^https?:\/\//i;
/** These top-level domains are far more often file extensions. */
const FILE_NAME_PATTERN = /^(?!www\.)[^/]+\.(?:zip|mov|md|py|sh|ps|pub|cab|java)$/i;
/** A missing space after a full stop, as in "See you there.It starts at 8". */
const JOINED_SENTENCES_PATTERN = /^[^/.]+\.[A-Z][a-z]+$/;
/** Other runs of digits of a possible length are mostly amounts, dates and reference numbers. */
const PHONE_NOTATION_PATTERN = /^(?:\(?\+|\(\d{2,5}\)|0\d|\d{3}([ .-])\d{3}\1\d{4}$)/;
const DATE_PATTERN = /^\d\d([./-])\d\d?\1(?:\d{4}|\d\d(?!\1))/;

type TextSegment =
  { kind: 'text'; text: string } | { kind: 'web' | 'email' | 'phone'; text: string; href: string };

export function mayHaveLinks(text: string): boolean {
  return ADDRESS_CANDIDATE_PATTERN.test(text) || PHONE_CANDIDATE_PATTERN.test(text);
}

function splitAddresses(text: string): TextSegment[] {
  if (!ADDRESS_CANDIDATE_PATTERN.test(text)) return [{ kind: 'text', text }];
  return tokenize(text).map((token) => {
    const { type, value, href, isLink } = token.toObject('https');
    if (type === 'email') return { kind: 'email', text: value, href };
    const isWebLink =
      isLink &&
      WEB_URL_PATTERN.test(href) &&
      !FILE_NAME_PATTERN.test(value) &&
      !JOINED_SENTENCES_PATTERN.test(value);
    return isWebLink ? { kind: 'web', text: value, href } : { kind: 'text', text: value };
  });
}

function splitPhoneNumbers(text: string, regionCode: string): TextSegment[] {
  if (!PHONE_CANDIDATE_PATTERN.test(text)) return [{ kind: 'text', text }];
  const defaultCountry = isSupportedCountry(regionCode) ? regionCode : undefined;
  const segments: TextSegment[] = [];
  let offset = 0;
  // `extended` checks only the length, so that a range newer than the library's data still links.
  for (const { number, startsAt, endsAt } of findPhoneNumbersInText(text, {
    defaultCountry,
    extended: true,
  })) {
    const notation = text.slice(startsAt, endsAt);
    const isPlausible =
      notation.includes('+') || (number.isValid() && !DATE_PATTERN.test(notation));
    if (!isPlausible || !PHONE_NOTATION_PATTERN.test(notation)) continue;
    segments.push(
      { kind: 'text', text: text.slice(offset, startsAt) },
      { kind: 'phone', text: notation, href: `tel:${number.number}` },
    );
    offset = endsAt;
  }
  return [...segments, { kind: 'text', text: text.slice(offset) }];
}

/** Splits `text` at its links. A phone number without a country code needs `regionCode`, as "GB". */
export function splitLinks(text: string, regionCode: string): TextSegment[] {
  return splitAddresses(text).flatMap((segment) =>
    segment.kind === 'text' ? splitPhoneNumbers(segment.text, regionCode) : segment,
  );
}
