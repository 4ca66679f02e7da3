import type { GroupListEntry } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { useMemberSummaries } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNow } from '../../../hooks/useNow';
import { formatDaySeparator } from '../../../utils/formatDate';
import { formatNameList } from '../../../utils/groups/formatNameList';
import { formatGroupSummary } from '../../../utils/groups/groupTexts';

export function OrganizationGroupRow({ group }: { group: GroupListEntry }): ReactElement {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { id: groupId, name, lastActivityAt } = group;
  const adminNames = useMemberSummaries(group.adminIds)
    .filter(({ status }) => status !== 'inactive')
    .map(({ displayName }) => displayName);

  function openMenu(): void {
    showActionSheet({
      title: name,
      actions: [
        {
          label: t('groups.administration.appoint.title'),
          icon: 'shield-checkmark-outline',
          requiresConnection: true,
          onPress: () => navigation.navigate('AppointGroupAdmin', { groupId, groupName: name }),
        },
        {
          label: t('groups.administration.open'),
          icon: 'people-outline',
          onPress: () => navigation.navigate('Group', { groupId }),
        },
      ],
    });
  }

  return (
    <ListRow
      leading={<GroupAvatar group={group} />}
      title={name}
      subtitle={
        <>
          <AppText
            variant="small"
            color={adminNames.length > 0 ? 'text' : 'danger'}
            numberOfLines={2}
          >
            {adminNames.length > 0
              ? t('groups.administration.admins', { names: formatNameList(adminNames) })
              : t('groups.administration.noActiveAdmin')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatGroupSummary(group)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {lastActivityAt === null
              ? t('groups.administration.noActivity')
              : t('groups.administration.lastActivity', {
                  date: formatDaySeparator(lastActivityAt, nowMs),
                })}
          </AppText>
        </>
      }
      trailing={<Icon name="ellipsis-horizontal" size="md" color="textSecondary" />}
      onPress={openMenu}
    />
  );
}
