import { getTextPreview } from '@clubroom/domain';

test.each([
  ['short text', 'See you at seven…', 'See you at seven…'],
  ['many lines', '1\n2\n3\n4\n5\n6\n7', '1\n2\n3\n4\n5\n6 …'],
  [
    'a link at the limit',
    `${'word '.repeat(53)}https://example.org/a/long/path`,
    `${'word '.repeat(53)}…`,
  ],
  ['text without spaces', '预算'.repeat(200), `${'预算'.repeat(139)}预 …`],
  ['emoji', '😀'.repeat(300), `${'😀'.repeat(279)} …`],
])('previews %s', (_name, text, expected) => {
  expect(getTextPreview(text)).toBe(expected);
});
