import { extractShareTargets, getShareUrl, listWebUrls } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { en } from '../../../src/i18n/en';
import { getMessageSummary } from '../../../src/utils/getContentSummary';
import { splitLinks } from '../../../src/utils/splitLinks';
import { buildMessage } from '../../builders/message';

test.each([
  ['Call +44 20 7946 0958.', '', ['tel:+442079460958']],
  ['Try +44 7700 900123 or +1 (202) 555-0143', 'DE', ['tel:+447700900123', 'tel:+12025550143']],
  ['Office: 020 7946 0958', 'GB', ['tel:+442079460958']],
  ['Office: 202-555-0143', 'US', ['tel:+12025550143']],
  ['On 03.04.2027 or 2027-04-03, 08:00-10:30, for 1 250 000 or order 30123456', 'DE', []],
  ['see Agenda.zip, Clip.MOV and notes.final.md', 'GB', []],
  ['See you there.It starts at 8', 'GB', []],
  ['https://agenda.zip and www.agenda.zip', 'GB', ['https://agenda.zip', 'https://www.agenda.zip']],
  ['example.org/Agenda.zip', 'GB', ['https://example.org/Agenda.zip']],
  ['example.org/+442079460958', 'GB', ['https://example.org/+442079460958']],
  ['ada@example.org', 'GB', ['mailto:ada@example.org']],
  ['ftp://example.org javascript:alert(1)', 'GB', []],
])('"%s" in region "%s" links to %j', (text, regionCode, expected) => {
  const segments = splitLinks(text, regionCode);
  expect(segments.flatMap((segment) => (segment.kind === 'text' ? [] : segment.href))).toEqual(
    expected,
  );
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

test('the links of Chat info omit a file name too', () => {
  expect(listWebUrls('see Agenda.zip at example.org')).toEqual(['https://example.org']);
});

describe('share links', () => {
  const baseUrl = 'https://club.example.org';
  const target = { collection: 'events', id: randomUUID() } as const;
  const url = getShareUrl(baseUrl, target.collection, target.id);

  test.each([
    ['alone', url, ''],
    ['at the end', `Here is the next one.\n${url}?from=mail`, 'Here is the next one.'],
    ['twice', `${url} Come! ${url}`, 'Come!'],
    ['inside a sentence', `Is ${url} full?`, `Is ${url} full?`],
  ])('extractShareTargets finds a link that is %s', (_name, text, remainingText) => {
    expect(extractShareTargets(text, baseUrl)).toEqual({ targets: [target], remainingText });
  });

  test.each([
    ['another host', `${baseUrl}.example.com/events/${target.id}`],
    ['a redirect', `https://example.com/?to=${url}`],
    ['another path', `${baseUrl}/accounts/${target.id}`],
  ])('extractShareTargets ignores %s', (_name, text) => {
    expect(extractShareTargets(text, baseUrl)).toEqual({ targets: [], remainingText: text });
  });

  test.each([
    ['alone', url, en.messages.links.kinds.events],
    ['after text', `Come along! ${url}`, 'Come along!'],
    ['on another host', 'https://example.com/events', 'https://example.com/events'],
  ])('getMessageSummary summarizes a link that is %s', (_name, text, expected) => {
    expect(getMessageSummary(buildMessage({ text }), baseUrl)).toBe(expected);
  });
});
