import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteDeviceTokens, getDeviceTokenReference } from './deviceTokens';

/** Deletes the token unless another member has registered it since. */
export async function unregisterDeviceToken(
  { firestore }: FunctionsContext,
  { input }: CallableInvocation<'unregisterDeviceToken'>,
): Promise<void> {
  const reference = getDeviceTokenReference(firestore, input.token);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('memberId') === input.memberId)
      await deleteDeviceTokens(firestore, transaction, [snapshot]);
  });
}
