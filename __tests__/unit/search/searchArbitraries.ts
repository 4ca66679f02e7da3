import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 1000 };

/** Characters whose folded form differs in length, or depends on context in other algorithms. */
const FOLDING_SAMPLES = [...'aAsS ßẞéÉøØİıΣςσæﬁ’´`Ａｶﾞガ한预😀𝐀', '\u0301', '\u200B', '👩‍👩‍👧'];

export const textArbitrary = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...FOLDING_SAMPLES), weight: 4 },
    { arbitrary: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }), weight: 1 },
    { arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), weight: 1 },
  ),
  maxLength: 24,
});
