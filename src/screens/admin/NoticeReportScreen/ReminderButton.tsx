import { MAX_NOTICE_REMINDER_COUNT, type CallableInput } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { noticesApi } from '../../../api/notices.api';
import { MailSwitchRow } from '../../../components/admin/MailSwitchRow';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { usePost } from '../../../hooks/feed/usePost';
import { useIsMailEnabled } from '../../../hooks/push/useIsMailEnabled';
import { useDialogs } from '../../../hooks/useDialogs';
import { showErrorToast, showToast } from '../../../utils/toast';

interface ReminderButtonProps extends CallableInput<'sendNoticeReminder'> {
  recipientCount: number;
}

/** Shows the reason instead where no reminder can be sent. */
export function ReminderButton({
  recipientCount,
  ...input
}: ReminderButtonProps): ReactElement | null {
  const { t } = useTranslation(undefined, { keyPrefix: 'notices.report' });
  const { confirm } = useDialogs();
  const post = usePost(input.postId).value;
  const isMailEnabled = useIsMailEnabled().value;
  const [sendReminder, { isLoading }] = noticesApi.useSendNoticeReminderMutation();
  const label = t('remind', { count: recipientCount });

  async function confirmReminder(): Promise<void> {
    if (
      !(await confirm({
        title: t('remindTitle'),
        message: t('remindMessage'),
        confirmLabel: label,
      }))
    )
      return;
    await sendReminder(input).unwrap();
    showToast(t('reminded'));
  }

  if (post === null || post?.deletedAt) return <Notice tint="neutral" message={t('deleted')} />;
  if (input.reminderCount >= MAX_NOTICE_REMINDER_COUNT)
    return (
      <Notice tint="neutral" message={t('reminderLimit', { count: MAX_NOTICE_REMINDER_COUNT })} />
    );
  if (isMailEnabled === false) return <MailSwitchRow />;
  if (recipientCount === 0)
    return input.reminderCount > 0 ? <Notice tint="neutral" message={t('remindLater')} /> : null;
  return (
    <Button
      isCompact
      label={label}
      isLoading={isLoading}
      requiresConnection
      onPress={() => confirmReminder().catch(showErrorToast)}
    />
  );
}
