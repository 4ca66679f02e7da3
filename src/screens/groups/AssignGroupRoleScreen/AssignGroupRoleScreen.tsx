import { ROLE_ACTIONS, type Group, type LeaderRole } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { RoleCandidateList } from '../../../components/groups/RoleCandidateList';
import { useMemberActions } from '../../../hooks/groups/useMemberActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';

function RolePicker({ group, targetRole }: { group: Group; targetRole: LeaderRole }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { busyMemberIds, runAction } = useMemberActions(group);
  return (
    <RoleCandidateList
      group={group}
      isCandidate={({ role }) => role !== 'admin' && role !== targetRole}
      hint={t(`groups.roles.${targetRole}.description`)}
      disabled={busyMemberIds.length > 0}
      onSelect={async (membership) => {
        await runAction(ROLE_ACTIONS[targetRole], membership.memberId, membership);
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}

export function AssignGroupRoleScreen({
  route,
}: ScreenProps<{ groupId: string; role: LeaderRole }>): ReactElement {
  const { t } = useTranslation();
  const { groupId, role } = route.params;
  return (
    <GroupAdminScreen groupId={groupId} title={t(`groups.roles.${role}.add`)}>
      {(group) => <RolePicker group={group} targetRole={role} />}
    </GroupAdminScreen>
  );
}
