import type { Group, GroupMembership } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { RoleCandidateList } from '../../../components/groups/RoleCandidateList';
import { useCompleteDeparture } from '../../../hooks/groups/useCompleteDeparture';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useMemberId } from '../../../hooks/useAccount';
import { useDialogs } from '../../../hooks/useDialogs';
import type { GroupDeparture } from '../../../types/GroupDeparture';
import type { ScreenProps } from '../../../types/navigation';
import { describeDeparture } from '../../../utils/groups/groupTexts';

interface SuccessorPickerProps {
  group: Group;
  departure: GroupDeparture;
}

function SuccessorPicker({ group, departure }: SuccessorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const getMember = useMemberLookup();
  const { isCompleting, completeDeparture } = useCompleteDeparture(group);
  const ownId = useMemberId();
  const admins = useMemberships({ groupId: group.id, status: 'active', role: 'admin' });
  const title = admins.value?.find(({ memberId }) => memberId === ownId)?.title;

  async function chooseSuccessor({ memberId, role }: GroupMembership): Promise<void> {
    const memberName = getMember(memberId).displayName;
    const message = describeDeparture(departure, group);
    const isConfirmed = await confirm({
      title: t('groups.departure.successorTitle', { memberName, name: group.name, context: role }),
      message: title ? t('groups.departure.titleTransfer', { title, message }) : message,
      confirmLabel: t(`groups.departure.${departure}.successorConfirm`, { context: role }),
    });
    if (isConfirmed) await completeDeparture(departure, memberId);
  }

  return (
    <RoleCandidateList
      group={group}
      isCandidate={({ memberId }) => memberId !== ownId}
      hint={t(`groups.departure.${departure}.successorHint`)}
      disabled={isCompleting}
      onSelect={chooseSuccessor}
    />
  );
}

interface GroupSuccessorParams {
  groupId: string;
  departure: GroupDeparture;
}

/** An admin picks a successor, which completes `departure`. */
export function GroupSuccessorScreen({ route }: ScreenProps<GroupSuccessorParams>): ReactElement {
  const { t } = useTranslation();
  const { groupId, departure } = route.params;
  return (
    <GroupAdminScreen groupId={groupId} title={t('groups.departure.chooseSuccessor')}>
      {(group) => <SuccessorPicker group={group} departure={departure} />}
    </GroupAdminScreen>
  );
}
