import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { GroupMemberRow } from '../../../components/groups/GroupMemberRow';
import { MembershipFlatList } from '../../../components/groups/MembershipFlatList';
import { useMemberActions } from '../../../hooks/groups/useMemberActions';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import type { ScreenProps } from '../../../types/navigation';

function BanList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const getMember = useMemberLookup();
  const bans = useMemberships({ groupId: group.id, status: 'banned' });
  const { busyMemberIds, runAction } = useMemberActions(group);
  return (
    <MembershipFlatList
      list={bans}
      empty={
        <EmptyState
          icon="ban-outline"
          title={t('groups.settings.bans.emptyTitle')}
          message={t('groups.settings.bans.emptyMessage')}
        />
      }
      renderRow={(ban) => (
        <GroupMemberRow
          membership={ban}
          button={{
            label: t('groups.settings.memberActions.labels.unban'),
            'aria-label': t('groups.settings.bans.unbanMember', {
              name: getMember(ban.memberId).displayName,
            }),
            isLoading: busyMemberIds.includes(ban.memberId),
            requiresConnection: true,
            onPress: () => runAction('unban', ban.memberId),
          }}
        />
      )}
    />
  );
}

export function GroupBansScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupAdminScreen groupId={route.params.groupId} title={t('groups.settings.bans.title')}>
      {(group) => <BanList group={group} />}
    </GroupAdminScreen>
  );
}
