import {
  collections,
  DomainError,
  isVisibilityWidened,
  type AuditAction,
  type GroupDetails,
  type ParsedCallableInput,
} from '@clubroom/domain';
import { compact, isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { mergeEdit } from '../core/mergeEdit';
import { replaceCover } from '../media/replaceCover';
import { enqueueNotification } from '../notifications/notificationQueue';
import { runGroupTransaction, type GroupTransaction } from './groupTransaction';
import { queryUsableInvitations } from './invitations/manageInvitations';
import { resolvePendingRequests } from './pendingRequests';
import { recordGroupUnlisting } from './recordGroupUnlisting';

export function listDetailChanges(before: GroupDetails, after: GroupDetails): AuditAction[] {
  return compact<AuditAction | false>([
    after.name !== before.name && 'group_renamed',
    after.description !== before.description && 'group_description_changed',
    !isEqual(after.cover, before.cover) && 'group_cover_changed',
    after.visibility !== before.visibility && `group_made_${after.visibility}`,
  ]);
}

function writeDetails(
  context: FunctionsContext,
  { transaction, group }: GroupTransaction,
  actorId: string,
  input: ParsedCallableInput<'updateGroup'>,
): void {
  const { name, description, cover } = mergeEdit(
    {
      name: input.name ?? group.name,
      description: input.description ?? group.description,
      cover: input.cover === undefined ? group.cover : input.cover,
    },
    group,
    input.baseline,
  );
  const visibility = input.visibilityChange?.to ?? group.visibility;
  const isVisibilityChanged = visibility !== group.visibility;
  if (isVisibilityChanged && input.visibilityChange?.from !== group.visibility) {
    throw new DomainError(
      'visibility_conflict',
      `visibilityChange.from must be ${group.visibility}`,
    );
  }
  const isWidened = isVisibilityWidened(group.visibility, visibility);
  const actions = listDetailChanges(group, { name, description, visibility, cover });
  if (actions.length === 0) return;
  const now = FieldValue.serverTimestamp();
  transaction.update(context.firestore.doc(collections.groups.getDocumentPath(group.id)), {
    name,
    description,
    visibility,
    ...replaceCover(context.firestore, transaction, { stored: group, cover, actorId }),
    updatedAt: now,
    ...(isVisibilityChanged && { visibilityWidenedAt: isWidened ? now : null }),
    ...(isVisibilityChanged && !isWidened && { isDefault: FieldValue.delete() }),
    ...(isWidened && { chatHistoryStartAt: now }),
  });
  if (isVisibilityChanged && !isWidened)
    recordGroupUnlisting(context.firestore, { transaction, group });
  for (const action of actions) {
    writeAuditEntry(context, transaction, { groupId: group.id, actorId, action, targetId: null });
  }
  if (isWidened) {
    enqueueNotification(context, transaction, {
      type: 'groupWidened',
      parameters: {},
      audience: { type: 'group', groupId: group.id },
      actorId,
      groupId: group.id,
    });
  }
}

export const updateGroup: CallableHandler<'updateGroup'> = async (context, { input, caller }) => {
  const { groupId, visibilityChange } = input;
  const authorization = { groupId, actorId: caller.id, requiredRole: 'admin' } as const;
  await runGroupTransaction(context, authorization, async (scope) => {
    const { transaction, group } = scope;
    // An invitation that was created for a visible group would disclose the hidden one.
    if (visibilityChange?.to === 'hidden' && group.visibility !== 'hidden') {
      const { docs } = await transaction.get(queryUsableInvitations(context, groupId));
      for (const { ref } of docs) transaction.delete(ref);
    }
    writeDetails(context, scope, caller.id, input);
  });
  if (visibilityChange) await resolvePendingRequests(context, groupId, caller.id);
};
