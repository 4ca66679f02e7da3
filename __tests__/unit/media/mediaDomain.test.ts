import {
  attachmentListSchema,
  getDisplayKind,
  getOwnedObjectKey,
  getRemainingAttachmentCount,
  MAX_FILE_SIZE_BYTES,
  normalizeMime,
  sanitizeFileName,
  toAttachments,
  toDraftAttachments,
  validateFile,
} from '@clubroom/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';

describe('sanitizeFileName', () => {
  it.each([
    ['Budget 2027.pdf', 'Budget 2027.pdf'],
    ['预算表.xlsx', '预算表.xlsx'],
    ['archive.tar.gz', 'archive.tar.gz'],
    ['../../session.json', '_.._session.json'],
    ['..\\a%2Fb.txt', '_a_2Fb.txt'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
    ['.partial', 'file.partial'],
    ['..', 'file'],
    ['', 'file'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(60)}.pdf`],
  ])('converts %j to %j', (fileName, expected) => {
    expect(sanitizeFileName(fileName)).toBe(expected);
  });

  it('always returns one visible path segment of at most 255 bytes', () => {
    const fragment = fc.oneof(
      fc.constantFrom('..', '/', '\\', '.', '\0', ' ', '\uD800'),
      fc.fullUnicodeString({ maxLength: 90 }),
    );
    const property = fc.property(fc.array(fragment), (fragments) => {
      const fileName = sanitizeFileName(fragments.join(''));
      expect(fileName).toMatch(/^(?!\.)[^/\\\0]+$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(() => encodeURIComponent(fileName)).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('getOwnedObjectKey', () => {
  const memberId = randomUUID();
  const url = buildMediaUrl(memberId);

  it('returns the key of the owner’s object', () => {
    expect(getOwnedObjectKey(url, 'uploads', memberId)).toBe(url.replace('fake://', ''));
  });

  it.each([
    ['another member’s object', buildMediaUrl()],
    ['another namespace', buildMediaUrl(memberId, 'avatars')],
    ['a parent segment', `${url}/../../${randomUUID()}/${randomUUID()}`],
    ['a query', `${url}?list-type=2`],
    ['the bare prefix', `fake://uploads/${memberId}/`],
  ])('returns null for %s', (_description, otherUrl) => {
    expect(getOwnedObjectKey(otherUrl, 'uploads', memberId)).toBeNull();
  });
});

describe('toAttachments', () => {
  it('stores photos first, numbered, without localUri', () => {
    const [file, firstPhoto, video, secondPhoto] = (
      ['file', 'photo', 'video', 'photo'] as const
    ).map((kind) => buildAttachment({ kind }));
    expect(
      toAttachments(toDraftAttachments([file!, firstPhoto!, video!, secondPhoto!])),
    ).toStrictEqual(
      [firstPhoto, secondPhoto, video, file].map((attachment, order) => ({ ...attachment, order })),
    );
  });

  it('throws for an incomplete upload instead of dropping it', () => {
    expect(() =>
      toAttachments([{ ...buildAttachment(), url: null, localUri: 'file:///a' }]),
    ).toThrow('url');
  });
});

it.each([
  ['post', 'photo', 9],
  ['post', 'video', 1],
  ['message', 'file', 5],
  ['comment', 'photo', 3],
  ['comment', 'video', 0],
  ['comment', 'file', 0],
] as const)(
  'the remaining count of a %s with one photo is %s × %i',
  (ownerType, kind, expected) => {
    expect(getRemainingAttachmentCount(ownerType, [{ kind: 'photo' }], kind)).toBe(expected);
  },
);

it.each([
  ['file', 'text/html', MAX_FILE_SIZE_BYTES, null],
  ['file', 'application/pdf', MAX_FILE_SIZE_BYTES + 1, 'file_too_large'],
  ['file', 'text/plain', 0, 'file_empty'],
  ['photo', 'image/heic', 1, null],
  ['photo', 'image/svg+xml', 1, 'unsupported_photo'],
  ['video', 'image/jpeg', 1, 'unsupported_video'],
] as const)('validates a %s of type %s and %i bytes as %s', (kind, mime, sizeBytes, expected) => {
  expect(validateFile({ mime, sizeBytes }, kind)).toBe(expected);
});

it.each(['image/svg+xml', 'image/SVG+xml', 'text/html'])(
  'displays a photo of type %s as a file',
  (mime) => {
    expect(getDisplayKind({ kind: 'photo', mime })).toBe('file');
  },
);

it.each([
  ['Video/MP4; codecs="avc1"', 'video/mp4'],
  ['', 'application/octet-stream'],
  [undefined, 'application/octet-stream'],
  ['text/plain\r\nx-header: 1', 'application/octet-stream'],
])('normalizes the type %j to %s', (mime, expected) => {
  expect(normalizeMime(mime)).toBe(expected);
});

test('attachmentListSchema omits malformed, oversized and repeated entries', () => {
  const [photo, flatPhoto] = [buildAttachment(), buildAttachment({ height: 0 })];
  const oversizedFile = buildAttachment({ fileName: 'x'.repeat(256) });
  const entries = [0, null, { kind: 'photo' }, photo, photo, oversizedFile, flatPhoto];
  expect(attachmentListSchema.parse(entries)).toEqual([photo, { ...flatPhoto, height: null }]);
});
