const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Keeps `text` from reordering the English sentence that it is inserted into. The mark is for
 * renderers that take a paragraph's direction from its first letter even inside an isolate.
 */
export function isolateRightToLeftText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}
