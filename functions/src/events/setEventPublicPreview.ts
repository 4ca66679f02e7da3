import { collections, DomainError } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Unlike `saveEvent`, it also accepts a cancelled event, whose page would otherwise stay public. */
export async function setEventPublicPreview(
  { firestore }: FunctionsContext,
  { input: { eventId, isPublicPreviewEnabled } }: CallableInvocation<'setEventPublicPreview'>,
): Promise<void> {
  const { exists, ref } = await firestore.doc(collections.events.getDocumentPath(eventId)).get();
  if (!exists) throw new DomainError('not_found', `event not found: eventId=${eventId}`);
  await ref.update({ isPublicPreviewEnabled, updatedAt: FieldValue.serverTimestamp() });
}
