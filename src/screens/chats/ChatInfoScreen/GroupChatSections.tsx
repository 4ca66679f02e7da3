import type { Group } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { Skeleton } from '../../../components/common/Skeleton';
import { GroupMemberRow } from '../../../components/groups/GroupMemberRow';
import { useChatSubjectAction } from '../../../hooks/chats/useChatSubjectAction';
import { useDepartureActions } from '../../../hooks/groups/useDepartureActions';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ActionCard } from './ActionCard';

const PREVIEW_COUNT = 5;

function GroupActions({ group }: { group: Group }): ReactElement {
  const viewAction = useChatSubjectAction(group.id);
  const { leave } = useDepartureActions(group);
  return <ActionCard actions={compact([viewAction, leave])} />;
}

export function GroupChatSections({ channelId: groupId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const group = useGroup(groupId).value;
  const memberships = useMemberships({ groupId, status: 'active' }, PREVIEW_COUNT);
  return (
    <>
      <CardSection title={t('chatInfo.participants')} isPadded={false}>
        <AsyncContent result={memberships} isInline skeleton={<Skeleton count={PREVIEW_COUNT} />}>
          {(items) => items.map((item) => <GroupMemberRow key={item.id} membership={item} />)}
        </AsyncContent>
        {memberships.hasMore && (
          <ListRow
            title={t('chatInfo.allMembers')}
            hasChevron
            onPress={() => navigation.navigate('GroupChatMembers', { groupId })}
          />
        )}
      </CardSection>
      {group && <GroupActions group={group} />}
    </>
  );
}
