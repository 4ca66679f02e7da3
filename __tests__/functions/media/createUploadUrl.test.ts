import { HOUR_MS, MAX_FILE_SIZE_BYTES, MAX_UPLOAD_URLS_PER_HOUR } from '@clubroom/domain';
import { toTimestamp } from '../../../functions/src/core/documents';
import { adminFirestore, createTestMember } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { expectErrorCode } from '../../support/expectErrorCode';

const UPLOAD = {
  namespace: 'uploads',
  mime: 'application/pdf',
  sizeBytes: MAX_FILE_SIZE_BYTES,
} as const;
const AVATAR = { namespace: 'avatars', mime: 'image/jpeg', sizeBytes: 1000 } as const;

it('returns a new key under the caller’s prefix at each call', async () => {
  const member = await createTestMember();
  const { call } = await createTestClient(member);
  const { url } = await call('createUploadUrl', UPLOAD);
  expect(url).toMatch(new RegExp(`^fake://uploads/${member.id}/[\\da-f-]{36}$`));
  expect((await call('createUploadUrl', UPLOAD)).url).not.toBe(url);
});

it('names the limit that a request passes', async () => {
  const { call } = await createTestClient(await createTestMember());
  const cases = [
    [{ ...UPLOAD, sizeBytes: MAX_FILE_SIZE_BYTES + 1 }, 'file_too_large'],
    [{ ...UPLOAD, sizeBytes: 0 }, 'file_empty'],
    [{ ...UPLOAD, sizeBytes: 1.5 }, 'invalid_input'],
    [{ ...UPLOAD, mime: 'text/plain\nheader: 1' }, 'invalid_input'],
    [{ ...AVATAR, sizeBytes: MAX_FILE_SIZE_BYTES }, 'file_too_large'],
    [{ ...AVATAR, mime: 'image/svg+xml' }, 'invalid_input'],
  ] as const;
  for (const [input, code] of cases) await expectErrorCode(call('createUploadUrl', input), code);
});

it('lets an onboarding member upload an avatar and nothing else', async () => {
  const member = await createTestMember({ status: 'onboarding' });
  const { call } = await createTestClient(member);
  expect((await call('createUploadUrl', AVATAR)).url).toContain(`avatars/${member.id}/`);
  await expectErrorCode(call('createUploadUrl', UPLOAD), 'permission_denied');
  await expectErrorCode(call('createDownloadUrls', {}), 'permission_denied');
});

it('rejects a suspended member and a signed-out client', async () => {
  const suspended = await createTestClient(await createTestMember({ status: 'suspended' }));
  await expectErrorCode(suspended.call('createUploadUrl', AVATAR), 'permission_denied');
  await expectErrorCode(suspended.call('createDownloadUrls', {}), 'permission_denied');
  await expectErrorCode(
    (await createTestClient()).call('createUploadUrl', AVATAR),
    'unauthenticated',
  );
});

it('allows the 300th URL of an hour and rejects the 301st', async () => {
  const member = await createTestMember();
  const { call } = await createTestClient(member);
  await adminFirestore
    .doc(`rateLimits/uploadUrls_${member.id}`)
    .set({ count: MAX_UPLOAD_URLS_PER_HOUR - 1, expiresAt: toTimestamp(Date.now() + HOUR_MS) });
  await call('createUploadUrl', UPLOAD);
  await expectErrorCode(call('createUploadUrl', UPLOAD), 'rate_limited');
});
