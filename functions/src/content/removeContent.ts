import {
  canModerateContent,
  canModerateGroup,
  DomainError,
  getRemovalFields,
} from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { FieldValue, type DocumentData, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';
import { readAccessibleContent } from './readAccessibleContent';
import type { ContentRecord } from './readContent';

export interface Moderator {
  actorId: string;
  /** A use of the organization role inside a group belongs in the organization's log too. */
  usesOrganizationRole: boolean;
}

interface RemovedContent extends Pick<ContentRecord, 'authorId' | 'groupId'> {
  kind: ContentRecord['kind'] | 'event';
}

/** Returns the update that soft-deletes a post, comment or message. */
export function createRemovalFields(): DocumentData {
  return getRemovalFields(FieldValue.serverTimestamp(), FieldValue.delete());
}

/** Logs a removal and, in a group, notifies the author. */
export function recordRemoval(
  context: FunctionsContext,
  transaction: Transaction,
  { kind, authorId, groupId }: RemovedContent,
  { actorId, usesOrganizationRole }: Moderator,
): void {
  const entry = { actorId, action: `${kind}_removed`, targetId: authorId } as const;
  for (const logGroupId of uniq(usesOrganizationRole ? [groupId, null] : [groupId]))
    writeAuditEntry(context, transaction, { ...entry, groupId: logGroupId });
  if (groupId === null) return;
  enqueueNotification(context, transaction, {
    type: 'contentRemoved',
    parameters: { contentType: kind },
    audience: { type: 'members', memberIds: [authorId] },
    actorId,
    groupId,
  });
}

/** Soft-deletes the content at `documentPath` for an admin and logs that, unless it is deleted. */
export function commitRemoval(
  context: FunctionsContext,
  documentPath: string,
  record: ContentRecord,
  moderator: Moderator,
): Promise<void> {
  const reference = context.firestore.doc(documentPath);
  return context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('deletedAt') !== null) return;
    transaction.update(reference, { ...createRemovalFields(), isRemovedByAdmin: true });
    recordRemoval(context, transaction, record, moderator);
  });
}

export async function removeContent(
  context: FunctionsContext,
  { caller, input: { documentPath } }: CallableInvocation<'removeContent'>,
): Promise<void> {
  const record = await readAccessibleContent(context, caller, documentPath);
  if (record === null) {
    throw new DomainError('not_found', `content not found: documentPath=${documentPath}`);
  }
  const { kind, groupId } = record;
  const isPrivateMessage = kind === 'message' && groupId === null;
  if (isPrivateMessage || !canModerateContent(caller, groupId)) {
    throw new DomainError(
      'permission_denied',
      `caller cannot moderate documentPath=${documentPath}`,
    );
  }
  await commitRemoval(context, documentPath, record, {
    actorId: caller.id,
    usesOrganizationRole: groupId === null || !canModerateGroup(caller, groupId),
  });
}
