import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import {
  collections,
  DomainError,
  getObjectKeyPrefix,
  MAX_UPLOAD_BYTES_PER_HOUR,
  MAX_UPLOAD_URLS_PER_HOUR,
} from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';

export const createUploadUrl: CallableHandler<'createUploadUrl'> = async (
  context,
  { input, caller },
) => {
  const { namespace, mime, sizeBytes } = input;
  if (namespace === 'uploads' && caller.status !== 'active') {
    throw new DomainError(
      'permission_denied',
      `namespace must be avatars: status=${caller.status}`,
    );
  }
  await consumeRateLimit(context, `uploadUrls_${caller.id}`, MAX_UPLOAD_URLS_PER_HOUR);
  await consumeRateLimit(context, `uploadBytes_${caller.id}`, MAX_UPLOAD_BYTES_PER_HOUR, sizeBytes);

  const { firestore, objectStorage } = context;
  const uploadId = randomUUID();
  const objectKey = `${getObjectKeyPrefix(namespace, caller.id)}${uploadId}`;
  const url = `${objectStorage.urlScheme}://${objectKey}`;
  const signedUpload = await objectStorage.signUpload({ objectKey, mime, sizeBytes });
  await firestore
    .doc(collections.pendingUploads.getDocumentPath(uploadId))
    .create({ memberId: caller.id, url, createdAt: FieldValue.serverTimestamp() });
  return { ...signedUpload, url };
};
