import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatList } from '../../../components/chats/ChatList/ChatList';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SearchButton } from '../../../components/common/SearchField';
import { UnsentNotice } from '../../../components/outbox/UnsentNotice';
import { useArchivedChatCount } from '../../../hooks/chats/useArchivedChatCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ArchivedRow } from './ArchivedRow';
import { NotificationPrompt } from './NotificationPrompt';

export function ChatsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const archivedCount = useArchivedChatCount();
  const openNewMessage = (): void => navigation.navigate('NewMessage');
  const archivedRow = archivedCount > 0 && (
    <ArchivedRow count={archivedCount} onPress={() => navigation.navigate('ArchivedChats')} />
  );

  return (
    <Screen
      title={t('chats.title')}
      hasLargeTitle
      background="surface"
      primaryAction={{ icon: 'add', label: t('chats.newMessage'), onPress: openNewMessage }}
    >
      <UnsentNotice />
      <SearchButton
        label={t('chats.searchMessages')}
        onPress={() => navigation.navigate('ChatSearch', {})}
      />
      <ChatList
        isArchived={false}
        header={
          <>
            <NotificationPrompt />
            {archivedRow}
          </>
        }
        empty={
          <>
            {archivedRow}
            <EmptyState
              icon="chatbubbles-outline"
              title={t(archivedCount > 0 ? 'chats.empty.allArchivedTitle' : 'chats.empty.title')}
              message={t('chats.empty.message')}
              action={{ label: t('chats.empty.action'), onPress: openNewMessage }}
            />
          </>
        }
      />
    </Screen>
  );
}
