import type { NoticeEntry, NoticeRecipient, NoticeStatus } from '@clubroom/domain';
import { groupBy } from 'es-toolkit/array/groupBy';
import { union } from 'es-toolkit/array/union';
import { uniq } from 'es-toolkit/array/uniq';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RosterEntryRow } from '../../../components/admin/RosterEntryRow';
import { AppList } from '../../../components/common/AppList';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchField } from '../../../components/common/SearchField';
import { TopTabs } from '../../../components/common/TopTabs';
import { useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { i18n } from '../../../i18n';
import type { RosterPerson } from '../../../types/RosterPerson';
import {
  createRosterSearchIndex,
  ROSTER_SEARCH_DELAY_MS,
} from '../../../utils/admin/createRosterSearchIndex';
import { formatDateTime } from '../../../utils/formatDate';
import { useStyles } from './styles';

const PERMANENT_TABS = ['unreached', 'sent', 'confirmed'] as const;

type RecipientRow = NoticeEntry & RosterPerson & Omit<NoticeRecipient, 'entry'>;

function describeOutcome({ confirmation, sentAt, isRefused, email }: RecipientRow): string {
  if (confirmation) {
    const date = formatDateTime(confirmation.confirmedAt);
    return i18n.t(`notices.report.details.${confirmation.source}`, { date });
  }
  if (sentAt !== null)
    return i18n.t('notices.report.details.sent', { date: formatDateTime(sentAt) });
  if (email === '') return i18n.t('notices.report.details.refusedAnonymous');
  return i18n.t(`notices.report.details.${isRefused ? 'refused' : 'notSent'}`, { email });
}

interface RecipientListProps {
  recipients: NoticeRecipient[];
  header: ReactNode;
  onRefresh: () => void;
}

export function RecipientList({ recipients, header, onRefresh }: RecipientListProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'notices.report' });
  const styles = useStyles();
  const navigation = useAppNavigation();
  const getPerson = useRosterPersonLookup();
  const [query, setQuery] = useState('');
  const debouncedQuery = useDebouncedValue(query, ROSTER_SEARCH_DELAY_MS);
  const index = useMemo(
    () =>
      createRosterSearchIndex(
        recipients.map(({ entry, ...outcome }) => ({ ...entry, ...getPerson(entry), ...outcome })),
      ),
    [recipients, getPerson],
  );
  const rowsByStatus: Partial<Record<NoticeStatus, RecipientRow[]>> = useMemo(
    () => groupBy(index.search(debouncedQuery), ({ status }) => status),
    [index, debouncedQuery],
  );
  const statuses = useMemo(() => uniq(recipients.map(({ status }) => status)).sort(), [recipients]);
  const tabStatuses = union<NoticeStatus>(PERMANENT_TABS, statuses);
  const [chosenStatus, setChosenStatus] = useState<NoticeStatus>();
  const selectedStatus =
    tabStatuses.find((status) => status === chosenStatus) ??
    tabStatuses.find((status) => statuses.includes(status)) ??
    'confirmed';

  return (
    <AppList
      data={rowsByStatus[selectedStatus] ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RosterEntryRow
          person={item}
          query={debouncedQuery}
          hasStatusTag={false}
          subtitle={
            item.isRemoved
              ? t('details.removed', { outcome: describeOutcome(item) })
              : describeOutcome(item)
          }
          hasChevron={!item.isRemoved}
          onPress={
            item.isRemoved
              ? undefined
              : () => navigation.navigate('RosterEntry', { entryId: item.id })
          }
        />
      )}
      refreshing={false}
      onRefresh={onRefresh}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            <View style={styles.cards}>{header}</View>
          </View>
          <SearchField
            label={t('search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <TopTabs
            tabs={tabStatuses.map((key) => ({
              key,
              label: t(`statuses.${key}`),
              count: rowsByStatus[key]?.length ?? 0,
            }))}
            selectedKey={selectedStatus}
            onSelect={setChosenStatus}
          />
        </>
      }
      ListEmptyComponent={<EmptyState icon="people-outline" title={t('empty')} />}
    />
  );
}
