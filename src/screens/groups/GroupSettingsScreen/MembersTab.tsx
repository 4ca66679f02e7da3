import {
  canModerateRole,
  isGroupAdmin,
  isGroupArchived,
  LEADER_ROLES,
  type Group,
  type GroupMembership,
} from '@clubroom/domain';
import { xor } from 'es-toolkit/array/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { RowIcon } from '../../../components/common/RowIcon';
import { GroupMemberList } from '../../../components/groups/GroupMemberList';
import type { GroupMemberRowProps } from '../../../components/groups/GroupMemberRow';
import { useMemberMenu } from '../../../components/groups/useMemberMenu';
import { usePausedMembers } from '../../../hooks/moderation/usePausedMembers';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDateTime } from '../../../utils/formatDate';
import { FilterChip } from './FilterChip';
import { MemberSelectionBar } from './MemberSelectionBar';
import { useStyles } from './styles';
import { MEMBER_STATES, useMemberFilter } from './useMemberFilter';

export function MembersTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const account = useAccount();
  const groupId = group.id;
  const pauses = usePausedMembers(groupId);
  const pausedIds = useMemo(
    () => pauses.value?.map(({ memberId }) => memberId) ?? [],
    [pauses.value],
  );
  const menu = useMemberMenu(group, pausedIds);
  const { criteria, setCriteria, listFilter } = useMemberFilter(pausedIds);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const canAddMembers = isGroupAdmin(account, groupId) && !isGroupArchived(group);

  function getRowProps(membership: GroupMembership): Partial<GroupMemberRowProps> {
    const { memberId, role, status } = membership;
    if (selectedIds === null) {
      const pause = status === 'active' && pauses.value?.find((item) => item.memberId === memberId);
      return {
        action: menu.renderButton(membership),
        ...(pause && {
          subtitle: t('groups.members.pausedUntil', { date: formatDateTime(pause.endsAt) }),
        }),
      };
    }
    return {
      isChecked: selectedIds.includes(memberId),
      disabled:
        memberId === account.id || status !== 'active' || !canModerateRole(account, groupId, role),
      onPress: () => setSelectedIds(xor(selectedIds, [memberId])),
    };
  }

  return (
    <>
      <GroupMemberList
        group={group}
        filter={listFilter}
        toolbar={
          <View style={styles.toolbar}>
            <FilterChip
              label={t('groups.members.filter.role')}
              options={[...LEADER_ROLES, 'member']}
              value={criteria.role}
              onChange={(role) => setCriteria({ ...criteria, role })}
            />
            <FilterChip
              label={t('groups.members.filter.state')}
              options={MEMBER_STATES}
              value={criteria.state}
              onChange={(state) => setCriteria({ ...criteria, state })}
            />
            {selectedIds === null && criteria.state !== 'banned' && (
              <Button
                label={t('groups.members.selection.start')}
                variant="text"
                isCompact
                onPress={() => setSelectedIds([])}
                style={styles.selectButton}
              />
            )}
          </View>
        }
        header={
          canAddMembers && !criteria.state && selectedIds === null ? (
            <ListRow
              leading={<RowIcon name="person-add" />}
              title={t('groups.settings.addMembers.title')}
              hasChevron
              onPress={() => navigation.navigate('AddGroupMembers', { groupId })}
            />
          ) : undefined
        }
        empty={
          criteria.state === 'paused' && pauses.value === undefined ? (
            <AsyncContent result={pauses}>{() => null}</AsyncContent>
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('groups.members.filter.emptyTitle', {
                context: criteria.role ? undefined : criteria.state,
              })}
              action={{
                label: t('groups.members.filter.clear'),
                variant: 'secondary',
                onPress: () => setCriteria({}),
              }}
            />
          )
        }
        getRowProps={getRowProps}
      />
      {selectedIds && (
        <MemberSelectionBar
          group={group}
          memberIds={selectedIds}
          onClose={() => setSelectedIds(null)}
        />
      )}
      {menu.titleSheet}
    </>
  );
}
