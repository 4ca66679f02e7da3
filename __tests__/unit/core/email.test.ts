import { emailSchema, formatEmail, normalizeEmail } from '@clubroom/domain';
import fc from 'fast-check';
import { z } from 'zod';

test.each([
  [
    'ada@xn--bcher-kva.example',
    ['ada@bücher.example', 'Ada@BÜCHER.example', 'ada@bu\u0308cher.example'],
  ],
  [
    "o'sample@example.org",
    ['o’sample@example.org', 'O‘Sample@example.org', 'oʼsample@example.org'],
  ],
  ['r&d@example.org', [' R&D@example.org\n']],
  ['ada@example.org', ['ａｄａ＠ｅｘａｍｐｌｅ。ｏｒｇ', '\u202Aada@exam\u00ADple.org\u200B ']],
  ['ada@xn--e1afmkfd.xn--p1ai', ['ada@Пример.РФ']],
  ['ada@xn---1-k9b7bby.example', ['ada@ΟΔΟΣ-1.example', 'ada@οδοσ-1.example']],
])('each spelling of %s parses to it', (expected, spellings) => {
  for (const spelling of [expected, ...spellings]) {
    expect(emailSchema.parse(spelling)).toBe(expected);
  }
  expect(normalizeEmail(formatEmail(expected))).toBe(expected);
});

test.each([
  ['ada+club@example.org', 'ada@example.org'],
  ['a.da@example.org', 'ada@example.org'],
  ['ada@bücher.example', 'ada@bucher.example'],
  ['ada@straße.example', 'ada@strasse.example'],
])('%s and %s stay distinct', (first, second) => {
  expect(emailSchema.parse(first)).not.toBe(emailSchema.parse(second));
});

test.each([
  '',
  'ada',
  'ada@example',
  'ada@@example.org',
  'a..da@example.org',
  'a da@example.org',
  'a\uD800@example.org',
  'ada@bü cher.example',
  '"ada"@example.org',
  'Ada <ada@example.org>',
  'ada@example.org,tom@example.org',
  'ada@example.org\r\nBcc: tom@example.org',
])('rejects %p', (text) => {
  expect(emailSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'invalid_email' }]);
});

test('rejects an over-long domain without encoding it', () => {
  const label = Array.from({ length: 20_000 }, (_, index) => String.fromCharCode(0x4e00 + index));
  const email = `ada@${label.join('')}.example`;
  expect(normalizeEmail(email)).toBe(email);
  expect(emailSchema.safeParse(email).error?.issues).toMatchObject([{ message: 'too_long' }]);
});

test('an address that format version 1 stored is its own normal form', () => {
  const storedEmails = fc.emailAddress().filter((email) => z.email().safeParse(email).success);
  fc.assert(
    fc.property(storedEmails, (email) => normalizeEmail(email) === email),
    { seed: 1 },
  );
});

test.each([
  ['ada@xn--bcher-kva.example', 'ada@bücher.example'],
  ['ada@xn--0.example', 'ada@xn--0.example'],
  ['ada@xn--example-.org', 'ada@xn--example-.org'],
])('formats %s as %s', (email, expected) => {
  expect(formatEmail(email)).toBe(expected);
});
