import { joinRequestSchema, MAX_TEXT_LENGTH, type Group } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { InlineError } from '../common/InlineError';

interface JoinRequestSheetProps {
  group: Group;
  isVisible: boolean;
  /** Rejects with an `AppError`. */
  onSubmit: (requestNote?: string | null) => Promise<void>;
  onClose: () => void;
}

/** Keeps the typed note while it is closed. */
export function JoinRequestSheet({
  group,
  isVisible,
  onSubmit,
  onClose,
}: JoinRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { requestNote: '' },
  });
  const sendRequest = handleSubmit(async ({ requestNote }) => {
    setError(null);
    await onSubmit(requestNote).catch(setError);
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('groups.join.sheetTitle', { name: group.name })}
      isPadded
    >
      <FormTextField
        control={control}
        name="requestNote"
        label={t('groups.join.noteLabel')}
        hint={t('groups.join.noteHint')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <InlineError error={error} />
      <Button
        label={t('groups.join.send')}
        isLoading={formState.isSubmitting}
        requiresConnection
        onPress={sendRequest}
      />
    </BottomSheet>
  );
}
