import {
  EMPTY_MESSAGE_SEARCH_FILTER,
  hasSearchCriteria,
  type Message,
  type MessageSearchFilter,
} from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { useMessageSearch } from '../../../hooks/search/useMessageSearch';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../types/navigation';
import { FilterChips } from './FilterChips';
import { NameResults } from './NameResults';
import { SearchResultRow } from './SearchResultRow';
import { SearchStatus } from './SearchStatus';

export function ChatSearchScreen({
  route,
}: ScreenProps<{ channelId?: string; text?: string }>): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [filter, setFilter] = useState({
    ...EMPTY_MESSAGE_SEARCH_FILTER,
    text: route.params.text ?? '',
    channelId: route.params.channelId ?? null,
  });
  const search = useMessageSearch(filter);
  const listProps = useSearchListProps<Message>(filter);
  // The filters describe messages, so any of them hides the chats and people.
  const isNameSearch = filter.text.trim() !== '' && !hasSearchCriteria({ ...filter, text: '' });

  function changeFilter(changes: Partial<MessageSearchFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  return (
    <Screen title={t('search.title')} background="surface" offlineMessage={t('search.offline')}>
      <SearchField
        label={t('search.fieldLabel')}
        value={filter.text}
        onChangeText={(text) => changeFilter({ text })}
        autoFocus
      />
      <AppList
        {...listProps}
        data={search.matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResultRow message={item} query={filter.text} nowMs={nowMs} />
        )}
        ListHeaderComponent={
          <>
            <FilterChips filter={filter} onChange={changeFilter} />
            {isNameSearch && <NameResults query={filter.text} />}
          </>
        }
        ListFooterComponent={<SearchStatus search={search} />}
      />
    </Screen>
  );
}
