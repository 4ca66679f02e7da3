import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCaption } from '../../../components/chats/ListCaption';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { BlockedMemberRow } from './BlockedMemberRow';
import { useBlockedMembers } from './useBlockedMembers';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const result = useBlockedMembers();
  return (
    <Screen title={t('chats.blocks.title')} background="surface">
      <AsyncContent
        result={result}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('chats.blocks.emptyTitle')}
            message={t('chats.blocks.emptyMessage')}
          />
        }
      >
        {(members) => (
          <AppList
            data={members}
            keyExtractor={({ id }) => id}
            renderItem={({ item: member }) => <BlockedMemberRow member={member} />}
            ListHeaderComponent={<ListCaption text={t('chats.blocks.summary')} />}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
