import {
  EVERYONE_MENTION_ID,
  getDirectoryShardIndex,
  type DirectoryEntries,
} from '@clubroom/domain';
import { i18n } from '../../i18n';
import type { RootState } from '../../reducers';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import { parseDirectoryEntry, selectDirectory } from '../../store/members/directorySelectors';
import type { MemberSummary } from '../../types/MemberSummary';

/** Returns true while an id that the directory lacks may still belong to a new member. */
export function selectIsDirectoryPending(state: RootState): boolean {
  const { value, isStale, error } = selectDirectory(state);
  return value === undefined || (isStale && error === null && selectIsOnline(state));
}

export function findEncodedEntry(
  shards: DirectoryEntries[] | undefined,
  memberId: string,
): string | undefined {
  return shards?.[getDirectoryShardIndex(memberId)]?.[memberId];
}

function getFallbackName(memberId: string, isPending: boolean): string {
  if (memberId === EVERYONE_MENTION_ID) return i18n.t('messages.mentions.everyone');
  return i18n.t(isPending ? 'members.unknownMember' : 'members.formerMember');
}

export function createMemberSummary(
  memberId: string,
  encodedEntry: string | undefined,
  isPending: boolean,
): MemberSummary {
  const entry = encodedEntry === undefined ? null : parseDirectoryEntry(memberId, encodedEntry);
  return (
    entry ?? {
      id: memberId,
      displayName: getFallbackName(memberId, isPending),
      photoUrl: null,
      badges: [],
      status: isPending ? 'loading' : 'deleted',
      joinedAt: null,
      isJoinYearOnly: false,
      isUnlisted: false,
    }
  );
}

export function hasProfile({ status }: MemberSummary): boolean {
  return status === 'active' || status === 'inactive';
}
