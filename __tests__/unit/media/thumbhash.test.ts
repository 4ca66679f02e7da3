import { attachmentListSchema } from '@clubroom/domain';
import fc from 'fast-check';
import { buildAttachment, SAMPLE_THUMBHASH } from '../../builders/attachment';

function replaceByte(index: number, value: number) {
  const bytes = Buffer.from(SAMPLE_THUMBHASH, 'base64');
  bytes[index] = value;
  return bytes.toString('base64');
}

test('an attachment is unchanged with a valid thumbhash and without one, so neither is repaired', () => {
  const attachments = [buildAttachment(), buildAttachment({ thumbhash: SAMPLE_THUMBHASH })];
  expect(attachmentListSchema.parse(attachments)).toStrictEqual(attachments);
});

test.each(
  Object.entries({
    'is truncated': SAMPLE_THUMBHASH.slice(0, 8),
    'claims an alpha channel that it lacks': replaceByte(2, 0x80),
    'has a width of zero': replaceByte(3, 0),
    'is oversized': SAMPLE_THUMBHASH.repeat(100),
  }),
)('a thumbhash that %s is dropped, and its photo kept', (_description, thumbhash) => {
  const attachment = buildAttachment({ thumbhash });
  expect(attachmentListSchema.parse([attachment])).toEqual([{ ...attachment, thumbhash: null }]);
});

test('no value of thumbhash hides a photo', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (thumbhash) => {
      expect(attachmentListSchema.parse([{ ...buildAttachment(), thumbhash }])).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
