import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { GroupMemberList } from '../../../components/groups/GroupMemberList';
import { useMemberActions } from '../../../hooks/groups/useMemberActions';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { IconName } from '../../../types/icon';
import { MemberMenuButton } from './MemberMenuButton';
import { useStyles } from './styles';
import { useMemberMenu } from './useMemberMenu';

function RowIcon({ name }: { name: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rowIcon}>
      <Icon name={name} size="md" color="primaryText" />
    </View>
  );
}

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
