import {
  ROSTER_FIELD_NAMES,
  rosterFieldsSchema,
  type RosterFields,
  type RosterListEntry,
} from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit/object/pick';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { rosterApi } from '../../../api/roster.api';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { showToast } from '../../../utils/toast';

interface RosterEntryFormState {
  control: Control<RosterFields>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
}

const EMPTY_FIELDS: RosterFields = {
  email: '',
  name: null,
  memberSince: null,
  membershipNumber: null,
};

const FIELD_NAME_BY_ERROR_CODE: Record<string, keyof RosterFields> = {
  email_in_use: 'email',
  email_locked: 'email',
  membership_number_in_use: 'membershipNumber',
};

export function useRosterEntryForm(entry: RosterListEntry | null): RosterEntryFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [saveRosterEntry, { error }] = rosterApi.useSaveRosterEntryMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(rosterFieldsSchema),
    defaultValues: entry ? pick(entry, ROSTER_FIELD_NAMES) : EMPTY_FIELDS,
  });
  const allowLeaving = useDiscardPrompt(formState.isDirty);

  const submitForm = handleSubmit(async (fields) => {
    const result = await saveRosterEntry({ ...fields, entryId: entry?.id ?? null });
    if (result.error) {
      const fieldName = FIELD_NAME_BY_ERROR_CODE[result.error.code ?? ''];
      if (fieldName) setError(fieldName, { message: result.error.code }, { shouldFocus: true });
      return;
    }
    const additionKey = result.data.isSuspended ? 'addedSuspended' : 'added';
    showToast(
      t(`admin.roster.form.${entry ? 'saved' : additionKey}`, {
        name: fields.name ?? fields.email,
      }),
    );
    allowLeaving();
    navigation.goBack();
  });

  return {
    control,
    submitForm,
    isSubmitting: formState.isSubmitting,
    error: FIELD_NAME_BY_ERROR_CODE[error?.code ?? ''] ? undefined : error,
  };
}
