import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatList } from '../../../components/chats/ChatList/ChatList';
import { ListCaption } from '../../../components/chats/ListCaption';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';

export function ArchivedChatsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('chats.archive.title')} background="surface">
      <ChatList
        isArchived
        header={<ListCaption text={t('chats.archive.explanation')} />}
        empty={
          <EmptyState
            icon="archive-outline"
            title={t('chats.archive.emptyTitle')}
            message={t('chats.archive.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
