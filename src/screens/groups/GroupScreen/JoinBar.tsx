import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../../api/memberships.api';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { ActionBar } from '../../../components/common/ActionBar';
import { GroupJoinButton } from '../../../components/groups/GroupJoinButton';
import { useJoinOption } from '../../../hooks/groups/useJoinOption';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatDateTime } from '../../../utils/formatDate';
import { showErrorToast } from '../../../utils/toast';

/** Shows a non-member the join option of `group`, or why there is none. */
export function JoinBar({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const option = useJoinOption(group);
  const [sendWithdrawal, withdrawing] = membershipsApi.useWithdrawGroupRequestMutation();
  const { id: groupId, name } = group;

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('groups.join.withdrawTitle', { name }),
      confirmLabel: t('groups.join.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sendWithdrawal({ groupId }).unwrap();
  }

  if (option.type === 'admitted') return null;
  return (
    <ActionBar>
      {(option.type === 'join' || option.type === 'request') && <GroupJoinButton group={group} />}
      {option.type === 'pending' && (
        <>
          <Notice
            role="status"
            icon="time-outline"
            tint="amber"
            message={t('groups.join.pending')}
          />
          <Button
            label={t('groups.join.withdraw')}
            variant="secondary"
            isLoading={withdrawing.isLoading}
            requiresConnection
            onPress={() => withdrawRequest().catch(showErrorToast)}
          />
        </>
      )}
      {option.type === 'cooldown' && (
        <Notice
          role="status"
          tint="neutral"
          message={t('groups.join.declined', {
            date: formatDateTime(option.endsAt),
            reason: option.declineReason,
            context: option.declineReason ? 'reason' : undefined,
          })}
        />
      )}
      {option.type === 'archived' && (
        <Notice
          role="status"
          icon="archive-outline"
          tint="neutral"
          message={t('groups.join.archived')}
        />
      )}
      {option.type === 'banned' && (
        <Notice
          role="status"
          icon="ban-outline"
          tint="neutral"
          message={t('groups.join.banned', {
            reason: option.banReason,
            context: option.banReason ? 'reason' : undefined,
          })}
        />
      )}
    </ActionBar>
  );
}
