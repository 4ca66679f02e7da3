import type { DirectoryEntry, OrganizationEvent, RsvpState } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { SearchField } from '../../../components/common/SearchField';
import { Skeleton } from '../../../components/common/Skeleton';
import { TopTabs } from '../../../components/common/TopTabs';
import { InactiveTag } from '../../../components/members/InactiveTag';
import { MemberRow } from '../../../components/members/MemberRow';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { i18n } from '../../../i18n';
import { createStyles } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import type { CheckIns } from './useCheckIns';
import { useRsvpTabs } from './useRsvpTabs';

function formatRsvpDetails({
  status,
  guestCount,
  waitingGuestCount,
  waitlistPosition,
}: RsvpState): string | undefined {
  const details = compact([
    status === 'waitlisted' &&
      i18n.t('rsvps.list.position', { position: String(waitlistPosition) }),
    guestCount > 0 && i18n.t('rsvps.list.withGuests', { count: guestCount }),
    waitingGuestCount > 0 &&
      i18n.t('rsvps.summary.waitlist', { formattedCount: formatCount(waitingGuestCount) }),
  ]);
  return details.length > 0 ? details.join(' · ') : undefined;
}

interface RsvpListProps {
  event: OrganizationEvent;
  /** Makes each row a checkbox. */
  checkIns: CheckIns | null;
}

export function RsvpList({ event, checkIns }: RsvpListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const {
    tabs,
    selectedKey,
    selectTab,
    states,
    members,
    hasMore,
    loadMore,
    privateCount,
    guestCount,
  } = useRsvpTabs(event, query, checkIns !== null);
  const listProps = useSearchListProps<DirectoryEntry>(query);
  const privacyNotice =
    privateCount > 0 && selectedKey === 'going' ? (
      <Notice
        icon="lock-closed-outline"
        message={t('rsvps.list.private', { count: privateCount })}
        style={styles.notice}
      />
    ) : null;
  const guestTotal =
    guestCount > 0 && selectedKey === 'going' ? (
      <AppText variant="small" color="textSecondary" style={styles.guestTotal}>
        {t('rsvps.list.guestTotal', { count: guestCount })}
      </AppText>
    ) : null;

  function renderMember({
    item: { id: memberId, status },
  }: {
    item: DirectoryEntry;
  }): ReactElement {
    const state = states?.get(memberId);
    return (
      <MemberRow
        memberId={memberId}
        query={query}
        subtitle={state && formatRsvpDetails(state)}
        tags={status === 'inactive' && <InactiveTag />}
        isChecked={checkIns?.memberIds.has(memberId)}
        onPress={() =>
          checkIns
            ? checkIns.toggleMember(memberId)
            : navigation.navigate('MemberProfile', { memberId })
        }
      />
    );
  }

  return (
    <>
      {tabs.length > 1 && (
        <TopTabs
          tabs={tabs.map((tab) => ({ ...tab, label: t(`rsvps.statuses.${tab.key}`) }))}
          selectedKey={selectedKey}
          onSelect={selectTab}
        />
      )}
      <SearchField label={t('members.searchLabel')} value={query} onChangeText={setQuery} />
      <AsyncContent
        result={members}
        empty={
          query.trim() === '' ? (
            (privacyNotice ?? (
              <EmptyState icon="people-outline" title={t(`rsvps.list.empty.${selectedKey}`)} />
            ))
          ) : (
            <EmptyState
              icon="search"
              title={t('members.noMatches')}
              message={t('members.noMatchesHint')}
            />
          )
        }
      >
        {(data) => (
          <AppList
            key={selectedKey}
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={renderMember}
            ListHeaderComponent={guestTotal}
            ListFooterComponent={hasMore && !members.error ? <Skeleton count={1} /> : privacyNotice}
            onEndReached={loadMore}
          />
        )}
      </AsyncContent>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { margin: spacing.lg },
  guestTotal: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
