import {
  MAX_BULK_MEMBER_COUNT,
  type MembershipChangeResult,
  type RequestDecline,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../api/memberships.api';
import { formatNameList } from '../../utils/groups/formatNameList';
import { showToast } from '../../utils/toast';
import { useMemberLookup } from '../members/useMemberLookup';
import { useDialogs } from '../useDialogs';

const MESSAGE_KEYS = {
  add: 'add',
  approve: 'approve',
  decline: 'decline',
  remove: 'remove',
  promote: 'role',
  assignModerator: 'role',
  demote: 'role',
} as const;

type BulkAction = keyof typeof MESSAGE_KEYS;

interface BulkMemberAction {
  /** "200 of 450 done", or null while idle. */
  progressText: string | null;
  /** Rejects at the first failed batch. Repeating the call is harmless for the earlier ones. */
  runBulkAction: (
    action: BulkAction,
    memberIds: string[],
    options?: RequestDecline,
  ) => Promise<void>;
}

/** Applies an action to any number of members of `groupId` in batches, and reports the result. */
export function useBulkMemberAction(groupId: string): BulkMemberAction {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const getMember = useMemberLookup();
  const [manageMembers] = membershipsApi.useManageGroupMembersMutation();
  const [progressText, setProgressText] = useState<string | null>(null);

  function reportResults(action: BulkAction, results: MembershipChangeResult[]): void {
    const context = MESSAGE_KEYS[action];
    const changedCount = sumBy(results, ({ changedMemberIds }) => changedMemberIds.length);
    const rejectedIds = results.flatMap(({ rejectedMemberIds }) => rejectedMemberIds);
    if (changedCount > 0 || rejectedIds.length === 0) {
      showToast(t(`groups.settings.bulk.${context}`, { count: changedCount }));
    }
    if (rejectedIds.length === 0) return;
    const names = formatNameList(rejectedIds.map((id) => getMember(id).displayName));
    void confirm({
      title: t('groups.settings.bulk.rejectedTitle', { context, count: rejectedIds.length }),
      message: t('groups.settings.bulk.rejectedMessage', { context, names }),
      confirmLabel: t('common.done'),
      cancelLabel: null,
    });
  }

  async function runBulkAction(
    action: BulkAction,
    allMemberIds: string[],
    options?: RequestDecline,
  ): Promise<void> {
    const results: MembershipChangeResult[] = [];
    try {
      for (const memberIds of chunk(allMemberIds, MAX_BULK_MEMBER_COUNT)) {
        const completedCount = results.length * MAX_BULK_MEMBER_COUNT;
        setProgressText(
          t('groups.settings.bulk.progress', { completedCount, totalCount: allMemberIds.length }),
        );
        results.push(await manageMembers({ groupId, action, memberIds, ...options }).unwrap());
      }
    } finally {
      setProgressText(null);
    }
    reportResults(action, results);
  }

  return { progressText, runBulkAction };
}
