import type { AssignableGroup, GroupRole } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentsApi } from '../../../api/assignments.api';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { CardSection } from '../../../components/common/CardSection';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { Skeleton } from '../../../components/common/Skeleton';
import { Spinner } from '../../../components/common/Spinner';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import type { SheetAction } from '../../../context/DialogContext';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showErrorToast } from '../../../utils/toast';

interface GroupPickerProps {
  excludedIds: string[];
  onSelect: (groupId: string) => void;
}

function GroupPicker({ excludedIds, onSelect }: GroupPickerProps): ReactElement {
  const { t } = useTranslation();
  const result = toAsyncResult(assignmentsApi.useListAssignableGroupsQuery({}));
  return (
    <AsyncContent
      result={{ ...result, value: result.value?.filter(({ id }) => !excludedIds.includes(id)) }}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('assignments.noGroups')}
          message={t('assignments.noGroupsHint')}
        />
      }
    >
      {(groups) => (
        <AppList
          data={groups}
          keyExtractor={({ id }) => id}
          renderItem={({ item: group }) => (
            <ListRow
              leading={<GroupAvatar group={group} />}
              title={group.name}
              subtitle={t(`groups.visibility.${group.visibility}.label`)}
              onPress={() => onSelect(group.id)}
            />
          )}
        />
      )}
    </AsyncContent>
  );
}

/** The groups and roles that a person without a profile receives at profile setup. */
export function GroupSection({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showActionSheet } = useDialogs();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const result = toAsyncResult(
    assignmentsApi.useListEntryGroupsQuery({ entryId }, { refetchOnMountOrArgChange: true }),
  );
  const [sendRole, { isLoading: isSaving }] = assignmentsApi.useSetEntryGroupRoleMutation();
  const isDisabled = !isOnline || isSaving || result.value === undefined;

  function setRole(groupId: string, role: GroupRole | null): void {
    setIsPickerVisible(false);
    sendRole({ entryId, groupId, role }).unwrap().catch(showErrorToast);
  }

  function chooseRole(group: AssignableGroup & { role: GroupRole }): void {
    const roleActions = group.roles.map((role): SheetAction => ({
      label: t(`assignments.roles.${role}`),
      isSelected: role === group.role,
      onPress: () => setRole(group.id, role),
    }));
    const removal: SheetAction = {
      label: t('assignments.entry.remove'),
      isDestructive: true,
      onPress: () => setRole(group.id, null),
    };
    showActionSheet({ title: group.name, actions: [...roleActions, removal] });
  }

  return (
    <CardSection title={t('assignments.entry.title')} isPadded={false}>
      <AsyncContent result={result} skeleton={<Skeleton count={1} />} isInline>
        {(groups) =>
          groups.map((group) => (
            <ListRow
              key={group.id}
              leading={<GroupAvatar group={group} />}
              title={group.name}
              subtitle={t(`assignments.roles.${group.role}`)}
              hasChevron
              disabled={isDisabled}
              onPress={() => chooseRole(group)}
            />
          ))
        }
      </AsyncContent>
      <ListRow
        icon="add-circle-outline"
        title={t('assignments.entry.add')}
        subtitle={t(isOnline ? 'assignments.entry.hint' : 'common.requiresConnection')}
        trailing={isSaving && <Spinner />}
        disabled={isDisabled}
        onPress={() => setIsPickerVisible(true)}
      />
      <BottomSheet
        isVisible={isPickerVisible}
        title={t('assignments.entry.add')}
        layout="fill"
        onClose={() => setIsPickerVisible(false)}
      >
        <GroupPicker
          excludedIds={result.value?.map(({ id }) => id) ?? []}
          onSelect={(groupId) => setRole(groupId, 'member')}
        />
      </BottomSheet>
    </CardSection>
  );
}
