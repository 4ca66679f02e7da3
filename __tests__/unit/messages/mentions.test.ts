import {
  applyDisplayText,
  contentInputSchema,
  createMentionToken,
  createMessageIndex,
  findMentionQuery,
  insertMention,
  listMentionIds,
  MAX_MENTION_COUNT,
  MAX_TEXT_LENGTH,
  resolveMentions,
  summarizeMessage,
} from '@clubroom/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { buildMessage } from '../../builders/message';

const [ADA_ID, BEN_ID] = [randomUUID(), randomUUID()];
const [ADA, BEN] = [createMentionToken(ADA_ID), createMentionToken(BEN_ID)];
const getName = (memberId: string) => (memberId === ADA_ID ? 'Ada Li' : 'Ben');

describe('applyDisplayText', () => {
  test.each([
    ['typing after a mention', `${ADA} `, '@Ada Li h', `${ADA} h`],
    ['typing "@" before a mention', ADA, '@@Ada Li', `@${ADA}`],
    ['repeating the last letter of a name', ADA, '@Ada Lii', `${ADA}i`],
    ['a backspace at the end of a mention', `Hi ${ADA}!`, 'Hi @Ada L!', 'Hi !'],
    ['deleting the first of two mentions', `${ADA} ${BEN}`, '@Ben', BEN],
    ['typing inside a mention', `${ADA} ${BEN}`, '@Adam Li @Ben', `@Adam Li ${BEN}`],
    ['replacing everything', `${ADA} hello`, 'Bye', 'Bye'],
  ])('handles %s', (_name, storedText, displayText, expected) => {
    expect(applyDisplayText(storedText, displayText, getName).text).toBe(expected);
  });

  test('stores what the input shows after any insertion', () => {
    const text = fc
      .array(fc.constantFrom(ADA, BEN, '@', 'A', 'i', ' ', '😀'))
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(
        text,
        fc.nat(),
        fc.constantFrom('@', 'i', ' ', '@Ada'),
        (storedText, seed, insertion) => {
          const before = resolveMentions(storedText, getName);
          const index = seed % (before.length + 1);
          const after = before.slice(0, index) + insertion + before.slice(index);
          expect(resolveMentions(applyDisplayText(storedText, after, getName).text, getName)).toBe(
            after,
          );
        },
      ),
      { seed: 1 },
    );
  });
});

test.each([
  ['@', ''],
  ['Hi @ad', 'ad'],
  ['(@Ada L', 'Ada L'],
  ['你好@王', '王'],
  [`${ADA} @b`, 'b'],
  ['ada@example', undefined],
  ['Meet @ noon', undefined],
  ['example.org/@ada', undefined],
  [ADA, undefined],
  [`${ADA} hi`, undefined],
  [`${ADA.repeat(MAX_MENTION_COUNT)} @`, undefined],
])('finds the name being typed in case %#', (storedText, expected) => {
  const caretIndex = resolveMentions(storedText, getName).length;
  expect(findMentionQuery(storedText, caretIndex, getName)?.text).toBe(expected);
});

test('a chosen member replaces the query in the middle of a text', () => {
  const { text, caretIndex } = applyDisplayText(`${BEN}, ask @ now`, '@Ben, ask @a now', getName);
  const query = findMentionQuery(text, caretIndex, getName);
  expect(query && insertMention(text, query, ADA_ID, getName)).toBe(`${BEN}, ask ${ADA} now`);
});

test('lists each mentioned member once', () => {
  expect(listMentionIds(`${BEN} ${ADA} ${BEN} <@nobody>`)).toEqual([BEN_ID, ADA_ID]);
});

test('a mention counts as one character of the limit', () => {
  const isValid = (length: number) =>
    contentInputSchema.safeParse({ text: ADA + 'x'.repeat(length), attachments: [] }).success;
  expect([isValid(MAX_TEXT_LENGTH - 1), isValid(MAX_TEXT_LENGTH)]).toEqual([true, false]);
});

test('a shortened preview never shows part of an id', () => {
  for (let length = 100; length < 170; length++) {
    const { text } = summarizeMessage({ text: 'x'.repeat(length) + ADA + BEN, attachments: [] });
    expect(resolveMentions(text, getName)).toMatch(/^x+(@Ada Li)?(@Ben)?…?$/);
  }
});

test('search finds a mention by its name and not by its id', () => {
  const message = buildMessage({ text: `Thanks, ${ADA}` });
  const index = createMessageIndex([message], getName);
  expect([index.filter('ada li'), index.filter(ADA_ID.slice(0, 8))]).toEqual([[message], []]);
});
