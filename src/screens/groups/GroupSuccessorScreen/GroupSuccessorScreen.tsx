import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { GroupMemberList } from '../../../components/groups/GroupMemberList';
import { useCompleteDeparture } from '../../../hooks/groups/useCompleteDeparture';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useDialogs } from '../../../hooks/useDialogs';
import type { GroupDeparture } from '../../../types/GroupDeparture';
import type { ScreenProps } from '../../../types/navigation';
import { describeDeparture } from '../../../utils/groups/groupTexts';
import { showErrorToast } from '../../../utils/toast';
import { useStyles } from './styles';

interface SuccessorPickerProps {
  group: Group;
  departure: GroupDeparture;
}

function SuccessorPicker({ group, departure }: SuccessorPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm } = useDialogs();
  const getMember = useMemberLookup();
  const { isCompleting, completeDeparture } = useCompleteDeparture(group);

  async function chooseSuccessor(memberId: string): Promise<void> {
    const memberName = getMember(memberId).displayName;
    const isConfirmed = await confirm({
      title: t('groups.departure.successorTitle', { memberName, name: group.name }),
      message: describeDeparture(departure, group),
      confirmLabel: t(`groups.departure.${departure}.successorConfirm`),
    });
    if (isConfirmed) await completeDeparture(departure, memberId);
  }

  return (
    <GroupMemberList
      group={group}
      shouldOmitAdmins
      header={
        <Notice message={t(`groups.departure.${departure}.successorHint`)} style={styles.hint} />
      }
      getRowProps={({ memberId }) => ({
        disabled: isCompleting || getMember(memberId).status === 'inactive',
        onPress: () => void chooseSuccessor(memberId).catch(showErrorToast),
      })}
    />
  );
}

interface GroupSuccessorParams {
  groupId: string;
  departure: GroupDeparture;
}

/** The last admin picks a successor, which completes `departure`. */
export function GroupSuccessorScreen({ route }: ScreenProps<GroupSuccessorParams>): ReactElement {
  const { t } = useTranslation();
  const { groupId, departure } = route.params;
  return (
    <GroupAdminScreen groupId={groupId} title={t('groups.departure.chooseSuccessor')}>
      {(group) => <SuccessorPicker group={group} departure={departure} />}
    </GroupAdminScreen>
  );
}
