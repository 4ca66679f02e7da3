import { callableContracts, MAX_TEXT_LENGTH } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lifecycleApi } from '../../../api/lifecycle.api';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { showToast } from '../../../utils/toast';

const formSchema = callableContracts.sendRenewalReminders.input.pick({ message: true });

interface ReminderSheetProps {
  entryIds: string[];
  isVisible: boolean;
  onClose: () => void;
}

/** Keeps the typed message while it is closed. */
export function ReminderSheet({ entryIds, isVisible, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [sendReminders, { error, isLoading }] = lifecycleApi.useSendRenewalRemindersMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { message: t('lifecycle.reminder.defaultMessage') },
  });
  const submitForm = handleSubmit(async ({ message }) => {
    if ((await sendReminders({ entryIds, message })).error) return;
    onClose();
    showToast(t('lifecycle.reminder.done', { count: entryIds.length }));
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('lifecycle.reminder.title')}
      isPadded
    >
      <FormTextField
        control={control}
        name="message"
        label={t('lifecycle.reminder.message')}
        hint={t('lifecycle.reminder.messageHint')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <InlineError error={error} />
      <Button
        label={t('lifecycle.reminder.send')}
        isLoading={isLoading}
        requiresConnection
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
