import { collections, tokenSettingsSchema } from '@clubroom/domain';
import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteDeviceTokens, readTokenSettings } from './deviceTokens';

/**
 * Copies the current groups and settings of `memberId` to their tokens, or deletes the tokens if
 * the account is not active.
 */
export async function syncDeviceTokens(
  { firestore }: FunctionsContext,
  memberId: string,
): Promise<void> {
  const tokensQuery = firestore
    .collection(collections.deviceTokens.getPath())
    .where('memberId', '==', memberId);
  // Read outside the transaction: a token registered later reads the current settings itself.
  const references = (await tokensQuery.select().get()).docs.map(({ ref }) => ref);
  if (references.length === 0) return;
  await firestore.runTransaction(async (transaction) => {
    const settings = await readTokenSettings(firestore, transaction, memberId);
    const snapshots = await transaction.getAll(...references);
    const tokens = snapshots.filter((token) => token.get('memberId') === memberId);
    if (settings === null) return deleteDeviceTokens(firestore, transaction, tokens);
    for (const token of tokens) {
      if (!isEqual(parseDocument(token, tokenSettingsSchema), settings))
        transaction.update(token.ref, { ...settings, updatedAt: FieldValue.serverTimestamp() });
    }
  });
}
