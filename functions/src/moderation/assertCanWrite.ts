import {
  DomainError,
  getWriteRestriction,
  type Account,
  type ErrorCode,
  type GroupWriteKind,
  type WriteRestriction,
} from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readGroup } from '../groups/groupQueries';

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
  const group = await readGroup(firestore, groupId);
  const restriction = group && getWriteRestriction(caller, group, kind, Date.now());
  if (restriction) {
    throw new DomainError(ERROR_CODES[restriction.type], `groupId=${groupId}, kind=${kind}`);
  }
}
