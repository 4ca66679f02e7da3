import { DomainError, type Account, type ParsedCallableInput } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { readAccessibleContent } from '../content/readAccessibleContent';
import type { FunctionsContext } from '../core/FunctionsContext';

/**
 * Returns the function that stores `eventId` on the poll at `pollPath`, or throws if that has another
 * event. A poll that is deleted, or has an audience other than `groupId`, is ignored.
 */
export async function planPollEventLink(
  context: FunctionsContext,
  transaction: Transaction,
  caller: Account,
  { eventId, groupId, pollPath }: ParsedCallableInput<'saveEvent'>,
): Promise<() => void> {
  if (!pollPath) return noop;
  const record = await readAccessibleContent(context, caller, pollPath);
  if (!record?.content.poll || record.groupId !== groupId) return noop;
  const reference = context.firestore.doc(pollPath);
  if ((await transaction.get(reference)).get('pollEventId') !== undefined)
    throw new DomainError('poll_event_exists', `pollPath=${pollPath}`);
  return () =>
    transaction.update(reference, {
      pollEventId: eventId,
      updatedAt: FieldValue.serverTimestamp(),
    });
}
