import { eventMessageTextSchema, MAX_TEXT_LENGTH } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { rsvpsApi } from '../../../api/rsvps.api';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm } from '../../../hooks/useEditForm';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../utils/toast';

const formSchema = z.object({ text: eventMessageTextSchema });
const EMPTY_VALUES = { text: '' };

interface EventMessageSheetProps {
  eventId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Keeps the typed text while it is closed. */
export function EventMessageSheet({
  eventId,
  ...sheetProps
}: EventMessageSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'rsvps.messages' });
  const { generateId } = useServices();
  const [idempotencyKey, setIdempotencyKey] = useState(generateId);
  const [sendEventMessage] = rsvpsApi.useSendEventMessageMutation();
  const { form, isDirty, error, submit } = useEditForm({
    schema: formSchema,
    storedValues: EMPTY_VALUES,
    save: async ({ text }) => {
      await sendEventMessage({ eventId, idempotencyKey, text }).unwrap();
      setIdempotencyKey(generateId());
      showToast(t('sent'));
      return EMPTY_VALUES;
    },
  });
  const isEmpty = useWatch({ control: form.control, name: 'text' }).trim() === '';
  useDiscardPrompt(isDirty);
  return (
    <BottomSheet {...sheetProps} title={t('compose')} isPadded>
      <FormTextField
        control={form.control}
        name="text"
        label={t('label')}
        hint={t('hint')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <InlineError error={error} />
      <Button
        label={t('send')}
        isLoading={form.formState.isSubmitting}
        disabled={isEmpty}
        requiresConnection
        onPress={() => submit(sheetProps.onClose)}
      />
    </BottomSheet>
  );
}
