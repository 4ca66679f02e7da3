import { chatNameSchema, MAX_TITLE_LENGTH } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEditForm } from '../../hooks/useEditForm';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { InlineError } from '../common/InlineError';

const formSchema = z.object({ name: chatNameSchema });

interface ChatNameSheetProps {
  isVisible: boolean;
  title: string;
  storedName?: string | null;
  submitLabel: string;
  /** `name` is null for a blank field. The sheet closes when the promise resolves. */
  onSubmit: (name: string | null) => Promise<unknown>;
  onClose: () => void;
}

/** Keeps the typed name while it is closed. */
export function ChatNameSheet({
  storedName,
  submitLabel,
  onSubmit,
  ...sheetProps
}: ChatNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, error, submit } = useEditForm<
    z.input<typeof formSchema>,
    z.output<typeof formSchema>
  >({
    schema: formSchema,
    storedValues: { name: storedName ?? '' },
    save: async ({ name }) => {
      await onSubmit(name);
      return { name: name ?? '' };
    },
  });
  const submitName = (): void => void submit(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} isPadded>
      <FormTextField
        control={form.control}
        name="name"
        label={t('multiChats.name.label')}
        hint={t('multiChats.name.hint')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <InlineError error={error} />
      <Button
        label={submitLabel}
        isLoading={form.formState.isSubmitting}
        requiresConnection
        onPress={submitName}
      />
    </BottomSheet>
  );
}
