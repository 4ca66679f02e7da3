import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchField } from '../../../components/common/SearchField';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { ChatOptionRow } from '../../../components/chats/ChatOptionRow';
import { useChatOptions, type ChatOption } from '../../../hooks/chats/useChatOptions';

export function ChatPicker({ onSelect }: { onSelect: (channelId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useChatOptions(query);
  const listProps = useSearchListProps<ChatOption>(query);

  return (
    <>
      <SearchField label={t('search.filters.searchChats')} value={query} onChangeText={setQuery} />
      <AsyncContent
        result={options}
        empty={<EmptyState icon="chatbubbles-outline" title={t('search.filters.noChats')} />}
      >
        {(data) => (
          <AppList
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ChatOptionRow option={item} query={query} onPress={() => onSelect(item.id)} />
            )}
          />
        )}
      </AsyncContent>
    </>
  );
}
