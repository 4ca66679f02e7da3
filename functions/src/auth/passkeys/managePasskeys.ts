import { passkeySummarySchema, type PasskeySummary } from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import type { CallableInvocation } from '../../core/CallableHandler';
import { parseDocuments } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { queryPasskeys } from './storedPasskeys';

export async function listPasskeys(
  { firestore }: FunctionsContext,
  { caller }: CallableInvocation<'listPasskeys'>,
): Promise<PasskeySummary[]> {
  const { docs } = await queryPasskeys(firestore, caller.id).get();
  return sortBy(parseDocuments(docs, passkeySummarySchema), ['createdAt']);
}

/** Does nothing unless `passkeyId` belongs to the caller. */
export async function removePasskey(
  { firestore }: FunctionsContext,
  { input: { passkeyId }, caller }: CallableInvocation<'removePasskey'>,
): Promise<void> {
  const { docs } = await queryPasskeys(firestore, caller.id).get();
  await docs.find(({ id }) => id === passkeyId)?.ref.delete();
}
