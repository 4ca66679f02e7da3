import { formatEmail, invitationMailSchema, type InvitationMailType } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { invitationsApi } from '../../../api/invitations.api';
import { useAccount } from '../../../hooks/useAccount';
import { useBrand } from '../../../hooks/useBrand';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useServices } from '../../../hooks/useServices';
import { showErrorToast, showToast } from '../../../utils/toast';

export interface InvitationFormOptions {
  type: InvitationMailType;
  entryIds?: string[];
  /** The text of the latest invitation, which is the default of the next one. */
  lastMessage: string | null;
  onSent: () => void;
}

interface InvitationFormState {
  control: Control<{ type: InvitationMailType; message: string }>;
  error: unknown;
  isSending: boolean;
  isTesting: boolean;
  sendInvitations: () => Promise<void>;
  sendTest: () => Promise<void>;
}

export function useInvitationForm({
  type,
  entryIds,
  lastMessage,
  onSent,
}: InvitationFormOptions): InvitationFormState {
  const { t } = useTranslation();
  const { email } = useAccount();
  const organizationName = useBrand().name;
  const [idempotencyKey] = useState(useServices().generateId);
  const [requestInvitations, invitationRequest] = invitationsApi.useSendInvitationsMutation();
  const [requestTest, testRequest] = invitationsApi.useSendTestInvitationMutation();
  const message =
    (type === 'invitation' ? lastMessage : null) ??
    t(`admin.invitations.${type}.defaultMessage`, { organizationName });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(invitationMailSchema),
    defaultValues: { type, message },
  });
  const allowLeaving = useDiscardPrompt(formState.isDirty);

  return {
    control,
    error: invitationRequest.error,
    isSending: invitationRequest.isLoading,
    isTesting: testRequest.isLoading,
    sendInvitations: handleSubmit(async (mail) => {
      const { error } = await requestInvitations({ ...mail, entryIds, idempotencyKey });
      if (error) return;
      allowLeaving();
      onSent();
    }),
    sendTest: handleSubmit(async (mail) => {
      const { error } = await requestTest(mail);
      if (error) showErrorToast(error);
      else showToast(t('admin.invitations.form.testSent', { email: formatEmail(email) }));
    }),
  };
}
