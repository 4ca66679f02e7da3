import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatList } from '../../../components/chats/ChatList/ChatList';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SearchButton } from '../../../components/common/SearchField';
import { UnsentNotice } from '../../../components/outbox/UnsentNotice';
import { useArchivedChatCount, useUnreadChatCount } from '../../../hooks/chats/useChatCounts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ChatFilter } from '../../../types/Chat';
import { ArchivedRow } from './ArchivedRow';
import { NotificationPrompt } from './NotificationPrompt';
import { useStyles } from './styles';

const FILTERS: ChatFilter[] = ['all', 'unread', 'direct', 'groups'];
const EMPTY_FILTER_ICONS = {
  unread: 'checkmark-done-outline',
  direct: 'chatbubbles-outline',
  groups: 'people-outline',
} as const;

export function ChatsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const archivedCount = useArchivedChatCount();
  const hasUnreadArchivedChat = useUnreadChatCount('archived') > 0;
  const [filter, setFilter] = useState<ChatFilter>('all');
  const openNewMessage = (): void => navigation.navigate('NewMessage');
  const filters = (
    <ChipGroup
      label={t('chats.filters.label')}
      options={FILTERS}
      getOptionLabel={(option) => t(`chats.filters.${option}`)}
      value={filter}
      onChange={setFilter}
      style={styles.filters}
    />
  );
  const hasArchivedRow = filter === 'unread' ? hasUnreadArchivedChat : archivedCount > 0;
  const archivedRow = hasArchivedRow && (
    <ArchivedRow count={archivedCount} onPress={() => navigation.navigate('ArchivedChats')} />
  );

  function renderEmptyState(): ReactElement {
    return filter === 'all' ? (
      <EmptyState
        icon="chatbubbles-outline"
        title={t(archivedCount > 0 ? 'chats.empty.allArchivedTitle' : 'chats.empty.title')}
        message={t('chats.empty.message')}
        action={{ variant: 'secondary', label: t('chats.empty.action'), onPress: openNewMessage }}
      />
    ) : (
      <EmptyState
        icon={EMPTY_FILTER_ICONS[filter]}
        title={t(`chats.filters.empty.${filter}.title`)}
        message={t(`chats.filters.empty.${filter}.message`)}
        action={{
          variant: 'secondary',
          label: t('chats.filters.showAll'),
          onPress: () => setFilter('all'),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('chats.title')}
      hasLargeTitle
      background="surface"
      primaryAction={{
        icon: 'create-outline',
        label: t('chats.newMessage'),
        onPress: openNewMessage,
      }}
    >
      <UnsentNotice />
      <SearchButton
        label={t('chats.searchMessages')}
        onPress={() => navigation.navigate('ChatSearch', {})}
      />
      <ChatList
        isArchived={false}
        filter={filter}
        header={
          <>
            {filters}
            <NotificationPrompt />
            {archivedRow}
          </>
        }
        empty={
          <>
            {filter !== 'all' && filters}
            {archivedRow}
            {renderEmptyState()}
          </>
        }
      />
    </Screen>
  );
}
