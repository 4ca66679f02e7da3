import { randomUUID } from 'node:crypto';
import { DomainError, getObjectKeyPrefix, MAX_UPLOAD_URLS_PER_HOUR } from '@clubroom/domain';
import { consumeRateLimit } from '../core/consumeRateLimit';
import type { CallableHandler } from '../core/createCallable';

export const createUploadUrl: CallableHandler<'createUploadUrl'> = async (
  context,
  { input, caller },
) => {
  const { namespace, mime, sizeBytes } = input;
  if (namespace === 'uploads' && caller.status !== 'active') {
    throw new DomainError('permission_denied', `status ${caller.status} may upload avatars only`);
  }
  await consumeRateLimit(context, `uploadUrls_${caller.id}`, MAX_UPLOAD_URLS_PER_HOUR);

  const { objectStorage } = context;
  const objectKey = `${getObjectKeyPrefix(namespace, caller.id)}${randomUUID()}`;
  const signedUpload = await objectStorage.signUpload({ objectKey, mime, sizeBytes });
  return { ...signedUpload, url: `${objectStorage.urlScheme}://${objectKey}` };
};
