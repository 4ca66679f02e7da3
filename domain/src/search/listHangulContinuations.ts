import { normalizeSearchText } from './normalizeSearchText';

/**
 * What the next key can turn a conjoining jamo into. A vowel or a final consonant can become a
 * compound, and a final consonant can become the initial one of the next syllable.
 */
const CONTINUATIONS_BY_JAMO: Record<string, string[]> = {
  ᅩ: ['ᅪ', 'ᅫ', 'ᅬ'],
  ᅮ: ['ᅯ', 'ᅰ', 'ᅱ'],
  ᅳ: ['ᅴ'],
  ᆨ: ['ᄀ', 'ᆪ'],
  ᆩ: ['ᄁ'],
  ᆪ: ['ᆨᄉ'],
  ᆫ: ['ᄂ', 'ᆬ', 'ᆭ'],
  ᆬ: ['ᆫᄌ'],
  ᆭ: ['ᆫᄒ'],
  ᆮ: ['ᄃ'],
  ᆯ: ['ᄅ', 'ᆰ', 'ᆱ', 'ᆲ', 'ᆳ', 'ᆴ', 'ᆵ', 'ᆶ'],
  ᆰ: ['ᆯᄀ'],
  ᆱ: ['ᆯᄆ'],
  ᆲ: ['ᆯᄇ'],
  ᆳ: ['ᆯᄉ'],
  ᆴ: ['ᆯᄐ'],
  ᆵ: ['ᆯᄑ'],
  ᆶ: ['ᆯᄒ'],
  ᆷ: ['ᄆ'],
  ᆸ: ['ᄇ', 'ᆹ'],
  ᆹ: ['ᆸᄉ'],
  ᆺ: ['ᄉ'],
  ᆻ: ['ᄊ'],
  ᆼ: ['ᄋ'],
  ᆽ: ['ᄌ'],
  ᆾ: ['ᄎ'],
  ᆿ: ['ᄏ'],
  ᇀ: ['ᄐ'],
  ᇁ: ['ᄑ'],
  ᇂ: ['ᄒ'],
};

/**
 * Returns the normalized queries that `query` can become while a Korean keyboard composes its last
 * syllable: typing 이수 passes through 잇. The result is empty for any other script.
 */
export function listHangulContinuations(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  const endings = CONTINUATIONS_BY_JAMO[normalizedQuery.slice(-1)] ?? [];
  return endings.map((ending) => normalizedQuery.slice(0, -1) + ending);
}
