import { formatEmail, type AuditEntry, type RosterEntryKey } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRosterIdentities, type RosterIdentities } from '../../hooks/admin/useRosterIdentities';
import { useAuditEntries } from '../../hooks/groups/useAuditEntries';
import { hasProfile } from '../../hooks/members/memberSummaries';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDateTime } from '../../utils/formatDate';
import { AppList } from '../common/AppList';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SentenceText } from '../common/SentenceText';
import { Skeleton } from '../common/Skeleton';
import { MemberAvatar } from '../members/MemberAvatar';

/** Placeholders for the names in a translated sentence, so that each can be set in semibold. */
const NAME_MARKERS = { actor: '<actor>', target: '<target>', field: '<field>' };

function getPersonId({ targetId, rosterEntryId }: AuditEntry): string {
  return targetId ?? rosterEntryId ?? '';
}

function getRosterKey({ targetId, rosterEntryId }: AuditEntry): RosterEntryKey | null {
  if (targetId !== null) return { memberId: targetId };
  return rosterEntryId === undefined ? null : { entryId: rosterEntryId };
}

interface AuditEntryRowProps {
  entry: AuditEntry;
  identities: RosterIdentities;
}

function AuditEntryRow({ entry, identities }: AuditEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getMember = useMemberLookup();
  const { groupId, actorId, targetId } = entry;
  const target = targetId === null ? null : getMember(targetId);
  const identity = identities.identitiesById[getPersonId(entry)];
  const rosterKey = identity ? getRosterKey(entry) : null;
  const avatarMemberId = actorId ?? targetId;
  const profileMemberId = targetId ?? actorId;
  const isSelf = targetId !== null && targetId === actorId;
  const context = !target && !identity ? 'untargeted' : isSelf ? 'self' : undefined;
  const sentence = t(`groups.audit.actions.${entry.action}`, { context, ...NAME_MARKERS });
  const actorName = actorId === null ? t('common.appName') : getMember(actorId).displayName;

  function getName(marker: string): string | undefined {
    if (marker === 'actor') return actorName;
    if (marker === 'field') return entry.fieldLabel;
    if (identity) return identity.name ?? formatEmail(identity.email);
    const isResolved = groupId !== null || identities.isComplete;
    return target && (isResolved || hasProfile(target))
      ? target.displayName
      : t('members.unknownMember');
  }

  function openPerson(): void {
    if (rosterKey) navigation.navigate('RosterEntry', rosterKey);
    else if (profileMemberId) navigation.navigate('MemberProfile', { memberId: profileMemberId });
  }

  return (
    <ListRow
      leading={avatarMemberId && <MemberAvatar memberId={avatarMemberId} size="sm" />}
      title={<SentenceText sentence={sentence} getName={getName} />}
      subtitle={formatDateTime(entry.createdAt)}
      onPress={profileMemberId === null ? undefined : openPerson}
    />
  );
}

/** Fills its parent with the log of `groupId`, or the organization's for null. */
export function AuditLog({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation();
  const entries = useAuditEntries(groupId);
  const getMember = useMemberLookup();
  // Only the organization's log has people who never had a profile.
  const unnamedEntries = (groupId === null ? (entries.value ?? []) : []).filter(
    ({ targetId }) => targetId === null || !hasProfile(getMember(targetId)),
  );
  const identities = useRosterIdentities(
    compact(uniqBy(unnamedEntries, getPersonId).map(getRosterKey)),
  );
  return (
    <AsyncContent
      result={entries}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('groups.audit.emptyTitle')}
          message={t('groups.audit.emptyMessage')}
        />
      }
    >
      {(items) => (
        <AppList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AuditEntryRow entry={item} identities={identities} />}
          extraData={identities}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={entries.loadOlder}
          ListFooterComponent={entries.isLoadingOlder ? <Skeleton count={1} /> : null}
        />
      )}
    </AsyncContent>
  );
}
