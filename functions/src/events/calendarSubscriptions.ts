import { randomBytes } from 'node:crypto';
import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { assertNoRevocationSince } from '../auth/sessions';
import type { CallableHandler } from '../core/CallableHandler';

const SECRET_SIZE_BYTES = 20;

export const createCalendarSubscription: CallableHandler<'createCalendarSubscription'> = (
  { firestore },
  { caller },
) =>
  firestore.runTransaction(async (transaction) => {
    await assertNoRevocationSince(firestore, transaction, caller);
    const reference = firestore.doc(collections.calendarSubscriptions.getDocumentPath(caller.id));
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      memberId: caller.id,
      secret: randomBytes(SECRET_SIZE_BYTES).toString('hex'),
      createdAt: FieldValue.serverTimestamp(),
    });
  });

export const revokeCalendarSubscription: CallableHandler<'revokeCalendarSubscription'> = async (
  { firestore },
  { caller },
) => {
  await firestore.doc(collections.calendarSubscriptions.getDocumentPath(caller.id)).delete();
};
