import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Skeleton } from '../../../components/common/Skeleton';
import { ActionBar } from '../../../components/groups/ActionBar';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { MemberPicker } from '../../../components/members/MemberPicker';
import type { ScreenProps } from '../../../types/navigation';
import { useMemberAddition } from './useMemberAddition';

function AddMembersForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { isLoading, excludedIds, selectedIds, setSelectedIds, progressText, addMembers } =
    useMemberAddition(group);
  if (isLoading) return <Skeleton />;
  return (
    <>
      <MemberPicker
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
        excludedIds={excludedIds}
      />
      {selectedIds.length > 0 && (
        <ActionBar>
          <Button
            label={
              progressText ?? t('groups.settings.addMembers.submit', { count: selectedIds.length })
            }
            isLoading={progressText !== null}
            requiresConnection
            onPress={addMembers}
          />
        </ActionBar>
      )}
    </>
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
