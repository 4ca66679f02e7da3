import type { Group } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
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
import { showErrorToast } from '../../../utils/toast';

/** Bounds the reads. In a larger group the picker also offers members, and adding one is a no-op. */
const MAX_EXCLUDED_MEMBER_COUNT = 500;

interface MemberAddition {
  isLoading: boolean;
  excludedIds: string[];
  selectedIds: string[];
  setSelectedIds: (memberIds: string[]) => void;
  progressText: string | null;
  addMembers: () => Promise<void>;
}

export function useMemberAddition({ id: groupId, name }: Group): MemberAddition {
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
    MAX_EXCLUDED_MEMBER_COUNT,
  );
  const { value: bans } = useMemberships({ groupId, status: 'banned' });
  const excludedIds = useMemo(
    () => [
      ownId,
      ...compact([memberships, bans])
        .flat()
        .map(({ memberId }) => memberId),
    ],
    [ownId, memberships, bans],
  );

  async function addMembers(): Promise<void> {
    const names = formatNameList(selectedIds.map((id) => getMember(id).displayName));
    const isConfirmed = await confirm({
      title: t('groups.settings.addMembers.confirmTitle', { count: selectedIds.length, name }),
      message: t('groups.settings.addMembers.confirmMessage', { names }),
      confirmLabel: t('groups.settings.addMembers.confirm'),
    });
    if (!isConfirmed) return;
    await runBulkAction('add', selectedIds).then(() => {
      allowLeaving();
      navigation.goBack();
    }, showErrorToast);
  }

  return { isLoading, excludedIds, selectedIds, setSelectedIds, progressText, addMembers };
}
