import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import {
  collections,
  DomainError,
  formatMediaUrl,
  getObjectKeyPrefix,
  MAX_UPLOAD_BYTES_PER_HOUR,
  MAX_UPLOAD_URLS_PER_HOUR,
  RateLimitError,
} from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';
import { reserveRateLimit } from '../core/consumeRateLimit';

/** Counts against both hourly limits as the last read of `transaction`, or throws `RateLimitError`. */
export async function reserveUploadLimits(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
  { objectCount, sizeBytes }: { objectCount: number; sizeBytes: number },
): Promise<void> {
  const limits = [
    {
      key: `uploadUrls_${memberId}`,
      maxAmountPerHour: MAX_UPLOAD_URLS_PER_HOUR,
      amount: objectCount,
    },
    {
      key: `uploadBytes_${memberId}`,
      maxAmountPerHour: MAX_UPLOAD_BYTES_PER_HOUR,
      amount: sizeBytes,
    },
  ];
  const results = await Promise.all(
    limits.map((limit) => reserveRateLimit(firestore, transaction, limit)),
  );
  const delaysMs = results.filter((retryAfterMs) => retryAfterMs !== null);
  if (delaysMs.length > 0)
    throw new RateLimitError(
      Math.max(...delaysMs),
      `objectCount=${objectCount}, sizeBytes=${sizeBytes}`,
    );
}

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
  const { firestore, objectStorage } = context;
  await firestore.runTransaction((transaction) =>
    reserveUploadLimits(firestore, transaction, caller.id, { objectCount: 1, sizeBytes }),
  );

  const uploadId = randomUUID();
  const objectKey = `${getObjectKeyPrefix(namespace, caller.id)}${uploadId}`;
  const url = formatMediaUrl(objectStorage.urlScheme, objectKey);
  const signedUpload = await objectStorage.signUpload({ objectKey, mime, sizeBytes });
  await firestore
    .doc(collections.pendingUploads.getDocumentPath(uploadId))
    .create({ memberId: caller.id, url, createdAt: FieldValue.serverTimestamp() });
  return { ...signedUpload, url };
};
