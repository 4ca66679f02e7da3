import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowIcon } from '../../../components/common/RowIcon';
import { GroupMemberList } from '../../../components/groups/GroupMemberList';
import { useMemberActions } from '../../../hooks/groups/useMemberActions';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { MemberMenuButton } from './MemberMenuButton';
import { useMemberMenu } from './useMemberMenu';

export function MembersTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useMemberActions(group);
  const openMenu = useMemberMenu(group, actions);
  const groupId = group.id;
  const bans = useMemberships({ groupId, status: 'banned' });
  return (
    <GroupMemberList
      group={group}
      shouldIncludeBans
      header={
        <>
          <ListRow
            leading={<RowIcon name="person-add" />}
            title={t('groups.settings.addMembers.title')}
            hasChevron
            onPress={() => navigation.navigate('AddGroupMembers', { groupId })}
          />
          {!!bans.value?.length && (
            <ListRow
              leading={<RowIcon name="ban" />}
              title={t('groups.settings.bans.title')}
              hasChevron
              onPress={() => navigation.navigate('GroupBans', { groupId })}
            />
          )}
        </>
      }
      getRowProps={(membership) => ({
        action: (
          <MemberMenuButton
            memberId={membership.memberId}
            isBusy={actions.busyMemberIds.includes(membership.memberId)}
            onPress={() => openMenu(membership)}
          />
        ),
      })}
    />
  );
}
