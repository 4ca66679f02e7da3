import {
  createSearchIndex,
  isGroupArchived,
  normalizeSearchText,
  type GroupListEntry,
} from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import { OrganizationGroupRow } from './OrganizationGroupRow';

export function OrganizationGroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const listProps = useSearchListProps<GroupListEntry>(query);
  const groups = toAsyncResult(groupsApi.useListGroupsQuery({}));
  const searchIndex = useMemo(() => {
    const sortedGroups = sortBy(groups.value ?? [], [
      isGroupArchived,
      ({ name }) => normalizeSearchText(name),
    ]);
    return createSearchIndex(sortedGroups, ({ name }) => name);
  }, [groups.value]);
  const isSearching = query.trim() !== '';

  return (
    <Screen
      title={t('groups.administration.title')}
      subtitle={groups.value && t('groups.administration.count', { count: groups.value.length })}
      background="surface"
    >
      <SearchField label={t('groups.list.search')} value={query} onChangeText={setQuery} />
      <AsyncContent
        result={{ ...groups, value: searchIndex.search(query) }}
        empty={
          <EmptyState
            icon={isSearching ? 'search' : 'people-outline'}
            title={t(
              isSearching ? 'groups.list.empty.search.title' : 'groups.administration.emptyTitle',
            )}
            message={t(`groups.administration.${isSearching ? 'hiddenGroups' : 'emptyMessage'}`)}
          />
        }
      >
        {(data) => (
          <AppList
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <OrganizationGroupRow group={item} />}
            ListFooterComponent={
              <ListRow
                icon="eye-off-outline"
                title={null}
                subtitle={t('groups.administration.hiddenGroups')}
              />
            }
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
