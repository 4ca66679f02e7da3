import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { MemberPicker } from '../../../components/members/MemberPicker';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import type { ScreenProps } from '../../../types/navigation';
import { showErrorToast, showToast } from '../../../utils/toast';

export function AppointGroupAdminScreen({
  route,
}: ScreenProps<{ groupId: string; groupName: string }>): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const navigation = useAppNavigation();
  const getMember = useMemberLookup();
  const { groupId, groupName } = route.params;
  const candidates = toAsyncResult(groupsApi.useListAdminCandidatesQuery({ groupId }));
  const [sendAppointment, { isLoading }] = groupsApi.useAppointGroupAdminMutation();

  async function appointAdmin(memberId: string): Promise<void> {
    const memberName = getMember(memberId).displayName;
    const isConfirmed = await confirm({
      title: t('groups.departure.successorTitle', { memberName, name: groupName }),
      message: t('groups.administration.appoint.confirmMessage'),
      confirmLabel: t('groups.administration.appoint.confirm'),
    });
    if (!isConfirmed) return;
    await sendAppointment({ groupId, memberId }).unwrap();
    showToast(t('groups.settings.memberActions.results.promote', { name: memberName }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('groups.administration.appoint.title')}
      subtitle={groupName}
      background="surface"
    >
      <AsyncContent
        result={{ ...candidates, isStale: candidates.isStale || isLoading }}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('groups.roles.noCandidatesTitle')}
            message={t('groups.administration.appoint.emptyMessage')}
          />
        }
      >
        {(memberIds) => (
          <MemberPicker
            memberIds={memberIds}
            onSelect={(memberId) => void appointAdmin(memberId).catch(showErrorToast)}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
