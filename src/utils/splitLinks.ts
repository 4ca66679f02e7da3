import { mayHaveAddresses, splitAddresses, type TextSegment } from '@clubroom/domain';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';

const PHONE_CANDIDATE_PATTERN = /\d(?:[ \u00A0()./-]{0,3}\d){6}/;
/** Other runs of digits of a possible length are mostly amounts, dates and reference numbers. */
const PHONE_NOTATION_PATTERN = /^(?:\(?\+|\(\d{2,5}\)|0\d|\d{3}([ .-])\d{3}\1\d{4}$)/;
const DATE_PATTERN = /^\d\d([./-])\d\d?\1(?:\d{4}|\d\d(?!\1))/;

/** A quick test, which lets most texts skip both parsers. */
export function mayHaveLinks(text: string): boolean {
  return mayHaveAddresses(text) || PHONE_CANDIDATE_PATTERN.test(text);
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
