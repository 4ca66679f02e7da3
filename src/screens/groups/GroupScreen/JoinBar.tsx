import type { Group } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../../api/memberships.api';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { ActionBar } from '../../../components/common/ActionBar';
import { useJoinOption } from '../../../hooks/groups/useJoinOption';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatDateTime } from '../../../utils/formatDate';
import { showErrorToast, showToast } from '../../../utils/toast';
import { JoinRequestSheet } from './JoinRequestSheet';

/** Shows a non-member the join option of `group`, or why there is none. */
export function JoinBar({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const option = useJoinOption(group);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sendJoin, joining] = membershipsApi.useJoinGroupMutation();
  const [sendWithdrawal, withdrawing] = membershipsApi.useWithdrawGroupRequestMutation();
  const { id: groupId, name } = group;

  async function joinGroup(requestNote?: string | null): Promise<void> {
    const { isMember } = await sendJoin({ groupId, requestNote }).unwrap();
    setIsSheetVisible(false);
    showToast(t(isMember ? 'groups.join.joined' : 'groups.join.requested', { name }));
  }

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('groups.join.withdrawTitle', { name }),
      confirmLabel: t('groups.join.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sendWithdrawal({ groupId }).unwrap();
  }

  return (
    <ActionBar>
      {option.type === 'join' && (
        <Button
          label={t('groups.join.join')}
          isLoading={joining.isLoading}
          requiresConnection
          onPress={() => joinGroup().catch(showErrorToast)}
        />
      )}
      {option.type === 'request' && (
        <Button
          label={t('groups.join.ask')}
          requiresConnection
          onPress={() => setIsSheetVisible(true)}
        />
      )}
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
          message={t('groups.join.declined', { date: formatDateTime(option.endsAt) })}
        />
      )}
      {option.type === 'banned' && (
        <Notice role="status" icon="ban-outline" tint="neutral" message={t('groups.join.banned')} />
      )}
      <JoinRequestSheet
        group={group}
        isVisible={isSheetVisible}
        onSubmit={joinGroup}
        onClose={() => setIsSheetVisible(false)}
      />
    </ActionBar>
  );
}
