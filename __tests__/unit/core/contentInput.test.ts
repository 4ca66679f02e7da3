import { contentInputSchema, MAX_TEXT_LENGTH } from '@clubroom/domain';
import { buildAttachment } from '../../builders/attachment';

const PHOTO = { ...buildAttachment(), localUri: null };

test.each([
  ['neither text nor an attachment', '', [], false],
  ['only whitespace', ' \n', [], false],
  ['only text', 'Hello', [], true],
  ['only an attachment', '', [PHOTO], true],
  ['an attachment and text over the limit', 'x'.repeat(MAX_TEXT_LENGTH + 1), [PHOTO], false],
])('contentInputSchema validates a draft with %s', (_name, text, attachments, expected) => {
  expect(contentInputSchema.safeParse({ text, attachments }).success).toBe(expected);
});
