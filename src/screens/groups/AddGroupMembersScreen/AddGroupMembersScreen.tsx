import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../../components/common/Skeleton';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { MemberPicker } from '../../../components/members/MemberPicker';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../types/navigation';
import { useMemberAddition } from './useMemberAddition';

function AddMembersForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { isLoading, unavailableReasons, selectedIds, setSelectedIds, progressText, addMembers } =
    useMemberAddition(group);
  const { isOrganizationAdmin } = useAccount();
  if (isLoading) return <Skeleton />;
  return (
    <MemberPicker
      // A hidden group accepts no join request, and organization admins can read the whole roster.
      shouldIncludeUnlisted={isOrganizationAdmin}
      selectedIds={selectedIds}
      onSelectionChange={setSelectedIds}
      unavailableReasons={unavailableReasons}
      submitButton={
        selectedIds.length > 0 && {
          label:
            progressText ?? t('groups.settings.addMembers.submit', { count: selectedIds.length }),
          isLoading: progressText !== null,
          requiresConnection: true,
          onPress: addMembers,
        }
      }
    />
  );
}

export function AddGroupMembersScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupAdminScreen groupId={route.params.groupId} title={t('groups.settings.addMembers.title')}>
      {(group) => <AddMembersForm group={group} />}
    </GroupAdminScreen>
  );
}
