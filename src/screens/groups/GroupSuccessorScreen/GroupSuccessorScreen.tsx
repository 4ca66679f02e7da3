import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import type { GroupDeparture } from '../../../types/GroupDeparture';
import type { ScreenProps } from '../../../types/navigation';
import { SuccessorPicker } from './SuccessorPicker';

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
