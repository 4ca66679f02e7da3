import { canManageEvent, DomainError, type Account } from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import { assertCanWrite } from '../moderation/assertCanWrite';
import { areGroupEventsEnabled } from './eventSettings';

/** Turning group events off stops new ones only, so that existing ones stay editable. */
export async function assertCanSaveEvent(
  context: FunctionsContext,
  caller: Account,
  { groupId, isNew }: { groupId: string | null; isNew: boolean },
): Promise<void> {
  if (!canManageEvent(caller, { groupId }))
    throw new DomainError(
      'permission_denied',
      `caller must manage the event: callerId=${caller.id}`,
    );
  if (groupId === null) return;
  await assertCanWrite(context, caller, groupId, 'post');
  if (isNew && !(await areGroupEventsEnabled(context.firestore)))
    throw new DomainError('group_events_disabled', `groupId=${groupId}`);
}
