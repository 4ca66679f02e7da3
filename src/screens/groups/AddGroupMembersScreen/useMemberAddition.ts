import type { Group } from '@clubroom/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBulkMemberAction } from '../../../hooks/groups/useBulkMemberAction';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { formatNameList } from '../../../utils/groups/formatNameList';
import { describeJoinHistory } from '../../../utils/groups/groupTexts';
import { showErrorToast } from '../../../utils/toast';

/** Bounds the reads. In a larger group the picker also offers members, and adding one is a no-op. */
const MAX_LOADED_MEMBERSHIP_COUNT = 500;

interface MemberAddition {
  isLoading: boolean;
  unavailableReasons: ReadonlyMap<string, string>;
  selectedIds: string[];
  setSelectedIds: (memberIds: string[]) => void;
  progressText: string | null;
  addMembers: () => Promise<void>;
}

export function useMemberAddition(group: Group): MemberAddition {
  const { id: groupId, name } = group;
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const navigation = useAppNavigation();
  const ownId = useMemberId();
  const getMember = useMemberLookup();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const allowLeaving = useDiscardPrompt(selectedIds.length > 0);
  const { progressText, runBulkAction } = useBulkMemberAction(groupId);
  const { value: memberships, isLoading } = useMemberships(
    { groupId, status: 'active' },
    MAX_LOADED_MEMBERSHIP_COUNT,
  );
  const { value: bans } = useMemberships(
    { groupId, status: 'banned' },
    MAX_LOADED_MEMBERSHIP_COUNT,
  );
  const unavailableReasons = useMemo(() => {
    const memberReason = t('groups.settings.addMembers.alreadyMember');
    const banReason = t('groups.settings.addMembers.banned');
    return new Map([
      [ownId, memberReason],
      ...(memberships ?? []).map(({ memberId }) => [memberId, memberReason] as const),
      ...(bans ?? []).map(({ memberId }) => [memberId, banReason] as const),
    ]);
  }, [ownId, memberships, bans, t]);

  async function addMembers(): Promise<void> {
    const names = formatNameList(selectedIds.map((id) => getMember(id).displayName));
    const isConfirmed = await confirm({
      title: t('groups.settings.addMembers.confirmTitle', { count: selectedIds.length, name }),
      message: t('groups.settings.addMembers.confirmMessage', {
        names,
        history: describeJoinHistory(group),
      }),
      confirmLabel: t('groups.settings.addMembers.confirm'),
    });
    if (!isConfirmed) return;
    await runBulkAction('add', selectedIds).then(() => {
      allowLeaving();
      navigation.goBack();
    }, showErrorToast);
  }

  return { isLoading, unavailableReasons, selectedIds, setSelectedIds, progressText, addMembers };
}
