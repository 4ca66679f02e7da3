import { createSearchIndex, getOtherMemberId } from '@clubroom/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelAvatar } from '../../../components/chats/ChannelAvatar';
import { AppList } from '../../../components/common/AppList';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { useChannels } from '../../../hooks/chats/useChannels';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useMemberId } from '../../../hooks/useAccount';
import type { Subscription } from '../../../hooks/useSubscription';
import { formatMultiChatTitle } from '../../../utils/chats/formatMultiChatTitle';

interface ChatOption {
  id: string;
  title: string;
}

function useChatOptions(query: string): Subscription<ChatOption[]> {
  const memberId = useMemberId();
  const { value: channels, ...subscription } = useChannels();
  const groups = useMyGroups().value;
  const getMember = useMemberLookup();
  const searchIndex = useMemo(() => {
    const groupNames = new Map(groups?.map(({ id, name }) => [id, name]));
    const options = (channels ?? []).map(({ id, kind, name, memberIds }) => {
      if (kind === 'multi') {
        const otherIds = memberIds?.filter((participantId) => participantId !== memberId) ?? [];
        return { id, title: formatMultiChatTitle(name, otherIds.map(getMember)) };
      }
      const otherId = getOtherMemberId(id, memberId);
      return { id, title: otherId ? getMember(otherId).displayName : (groupNames.get(id) ?? '') };
    });
    return createSearchIndex(options, ({ title }) => title);
  }, [channels, groups, getMember, memberId]);
  return { ...subscription, value: searchIndex.search(query) };
}

export function ChatPicker({ onSelect }: { onSelect: (channelId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useChatOptions(query);
  const listProps = useSearchListProps<ChatOption>(query);

  function renderOption({ item: { id, title } }: { item: ChatOption }): ReactElement {
    return (
      <ListRow
        leading={<ChannelAvatar channelId={id} title={title} />}
        title={
          <AppText weight="semibold" numberOfLines={1}>
            <HighlightedText text={title} query={query} isFuzzy />
          </AppText>
        }
        onPress={() => onSelect(id)}
      />
    );
  }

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
            renderItem={renderOption}
          />
        )}
      </AsyncContent>
    </>
  );
}
