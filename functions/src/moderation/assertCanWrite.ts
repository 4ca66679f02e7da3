import {
  collections,
  DomainError,
  getWriteRestriction,
  groupSchema,
  type Account,
  type ErrorCode,
  type GroupWriteKind,
  type WriteRestriction,
} from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

const ERROR_CODES: Record<WriteRestriction['type'], ErrorCode> = {
  archived: 'group_archived',
  paused: 'writing_paused',
  postPolicy: 'permission_denied',
  chatPolicy: 'permission_denied',
};

/** Applies the write restrictions of `groupId` to a callable, which bypasses the rules. */
export async function assertCanWrite(
  { firestore }: FunctionsContext,
  caller: Account,
  groupId: string,
  kind: GroupWriteKind,
): Promise<void> {
  const snapshot = await firestore.doc(collections.groups.getDocumentPath(groupId)).get();
  const group = parseDocument(snapshot, groupSchema);
  const restriction = group && getWriteRestriction(caller, group, kind, Date.now());
  if (restriction) {
    throw new DomainError(ERROR_CODES[restriction.type], `groupId=${groupId}, kind=${kind}`);
  }
}
