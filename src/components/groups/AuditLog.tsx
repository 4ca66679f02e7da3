import type { AuditEntry } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditEntries } from '../../hooks/groups/useAuditEntries';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDateTime } from '../../utils/formatDate';
import { AppList } from '../common/AppList';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/Skeleton';
import { MemberAvatar } from '../members/MemberAvatar';

/** Placeholders for the names in a translated sentence, so that each can be set in semibold. */
const NAME_MARKERS = { actor: '<actor>', target: '<target>' };
const NAME_MARKER_PATTERN = /<(actor|target)>/;

function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getMember = useMemberLookup();
  const { actorId, targetId } = entry;
  const getName = (memberId: string | null): string =>
    memberId === null ? t('common.appName') : getMember(memberId).displayName;
  const avatarMemberId = actorId ?? targetId;
  const profileMemberId = targetId ?? actorId;
  const context = targetId === null ? 'untargeted' : targetId === actorId ? 'self' : undefined;
  const sentence = t(`groups.audit.actions.${entry.action}`, { context, ...NAME_MARKERS });

  return (
    <ListRow
      leading={avatarMemberId && <MemberAvatar memberId={avatarMemberId} size="sm" />}
      title={
        <AppText>
          {sentence.split(NAME_MARKER_PATTERN).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <AppText key={part} weight="semibold">
                {getName(part === 'actor' ? actorId : targetId)}
              </AppText>
            ),
          )}
        </AppText>
      }
      subtitle={formatDateTime(entry.createdAt)}
      onPress={
        profileMemberId === null
          ? undefined
          : () => navigation.navigate('MemberProfile', { memberId: profileMemberId })
      }
    />
  );
}

/** Fills its parent with the log of `groupId`, or the organization's for null. */
export function AuditLog({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation();
  const entries = useAuditEntries(groupId);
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
          renderItem={({ item }) => <AuditEntryRow entry={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={entries.loadOlder}
          ListFooterComponent={entries.isLoadingOlder ? <Skeleton count={1} /> : null}
        />
      )}
    </AsyncContent>
  );
}
