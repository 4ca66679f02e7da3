import {
  countCodePoints,
  createTextSchema,
  emailCodeSchema,
  normalizeEmail,
  truncateText,
} from '@clubroom/domain';
import fc from 'fast-check';

test('countCodePoints agrees with string iteration, lone surrogates included', () => {
  const codeUnit = fc.constantFrom('a', 'é', '\uD83D', '\uDE00');
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (text) => {
      expect(countCodePoints(text)).toBe([...text].length);
    }),
    { seed: 1 },
  );
});

test('text accepts 2,000 emoji and rejects 2,001 with too_long', () => {
  expect(createTextSchema().safeParse('😀'.repeat(2000)).success).toBe(true);
  expect(createTextSchema().safeParse('😀'.repeat(2001)).error?.issues[0]?.message).toBe(
    'too_long',
  );
});

test('truncateText never splits a surrogate pair', () => {
  expect(truncateText('😀😀😀', 3)).toBe('😀😀😀');
  expect(truncateText('😀😀😀😀', 3)).toBe('😀😀…');
});

test('normalizeEmail trims and lowercases', () => {
  expect(normalizeEmail(' Ada@Example.org ')).toBe('ada@example.org');
});

test.each(['1234 5678', '1234-5678', ' 12345678\n', '\u200E12345678', '１２３４５６７８'])(
  'the pasted code %j is accepted',
  (code) => {
    expect(emailCodeSchema.parse(code)).toBe('12345678');
  },
);

test.each(['', '1234567', '123456789', 'abcdefgh'])('the code %j is malformed', (code) => {
  expect(emailCodeSchema.safeParse(code).error?.issues[0]?.message).toBe('code_malformed');
});
