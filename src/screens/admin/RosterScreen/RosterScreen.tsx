import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterEntryRow } from '../../../components/admin/RosterEntryRow';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { TopTabs } from '../../../components/common/TopTabs';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RosterPerson } from '../../../types/RosterPerson';
import { useStyles } from './styles';
import { ROSTER_FILTERS, useRosterSearch, type RosterFilter } from './useRosterSearch';

export function RosterScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  const matches = useRosterSearch(query);
  const listProps = useSearchListProps<RosterPerson>(`${filter} ${query}`);

  const emptyState = query.trim() ? (
    <EmptyState
      icon="search"
      title={t('admin.roster.noMatches', { query })}
      message={t('admin.roster.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t(`admin.roster.empty.${filter}.title`)}
      message={t(`admin.roster.empty.${filter}.message`)}
    />
  );

  return (
    <Screen
      title={t('admin.roster.title')}
      background="surface"
      actions={[
        {
          icon: 'cloud-upload-outline',
          label: t('admin.rosterImport.title'),
          onPress: () => navigation.navigate('RosterImport'),
        },
      ]}
      primaryAction={{
        icon: 'add',
        label: t('admin.roster.add'),
        onPress: () => navigation.navigate('RosterEntryForm', {}),
      }}
    >
      <SearchField label={t('admin.roster.search')} value={query} onChangeText={setQuery} />
      <TopTabs
        tabs={ROSTER_FILTERS.map((key) => ({
          key,
          label: t(`admin.roster.filters.${key}`),
          count: matches.value?.[key].length,
        }))}
        selectedKey={filter}
        onSelect={setFilter}
      />
      <AsyncContent result={{ ...matches, value: matches.value?.[filter] }} empty={emptyState}>
        {(people) => (
          <AppList
            {...listProps}
            data={people}
            keyExtractor={({ id }) => id}
            refreshing={false}
            onRefresh={matches.retry}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <RosterEntryRow
                person={item}
                query={query}
                onPress={() => navigation.navigate('RosterEntry', { entryId: item.id })}
              />
            )}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
