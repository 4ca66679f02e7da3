import { listSharedKinds, listWebUrls } from '@clubroom/domain';
import { buildAttachment } from '../../builders/attachment';

test('lists each web link once, and no other scheme', () => {
  const text =
    'See example.org/a, https://example.org/a and (http://example.org). ftp://example.org javascript:alert(1) ada@example.org';
  expect(listWebUrls(text)).toEqual(['https://example.org/a', 'http://example.org']);
});

test.each([
  [{ kind: 'photo', mime: 'image/jpeg' }, ['media', 'link']],
  [{ kind: 'video', mime: 'video/mp4' }, ['media', 'link']],
  [{ kind: 'file', mime: 'application/pdf' }, ['file', 'link']],
  [{ kind: 'photo', mime: 'text/html' }, ['file', 'link']],
  [{ kind: 'voice', mime: 'audio/mp4' }, ['link']],
] as const)('a message with a link and %j is shared as %j', (attachment, expectedKinds) => {
  const content = { text: 'example.org', attachments: [buildAttachment(attachment)] };
  expect(listSharedKinds(content)).toEqual(expectedKinds);
});
