import {
  ROSTER_FIELD_NAMES,
  rosterFieldsSchema,
  type RosterFields,
  type RosterListEntry,
} from '@clubroom/domain';
import { pick } from 'es-toolkit/object/pick';
import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { rosterApi } from '../../../api/roster.api';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm } from '../../../hooks/useEditForm';
import { useServices } from '../../../hooks/useServices';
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
  memberUntil: null,
  membershipNumber: null,
};

const FIELD_NAME_BY_ERROR_CODE: Record<string, keyof RosterFields> = {
  email_in_use: 'email',
  email_locked: 'email',
};

export function useRosterEntryForm(entry: RosterListEntry | null): RosterEntryFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [idempotencyKey] = useState(useServices().generateId);
  const [saveRosterEntry] = rosterApi.useSaveRosterEntryMutation();
  const { form, isDirty, error, submit } = useEditForm({
    schema: rosterFieldsSchema,
    storedValues: entry ? pick(entry, ROSTER_FIELD_NAMES) : EMPTY_FIELDS,
    save: async (fields, baseline) => {
      const target = entry ? { entryId: entry.id, baseline } : { entryId: null, idempotencyKey };
      const { isSuspended } = await saveRosterEntry({ ...fields, ...target }).unwrap();
      const additionKey = isSuspended ? 'addedSuspended' : 'added';
      showToast(
        t(`admin.roster.form.${entry ? 'saved' : additionKey}`, {
          name: fields.name ?? fields.email,
        }),
      );
      return fields;
    },
  });
  const allowLeaving = useDiscardPrompt(isDirty);
  const invalidFieldName = FIELD_NAME_BY_ERROR_CODE[error?.code ?? ''];

  useEffect(() => {
    if (invalidFieldName) {
      form.setError(invalidFieldName, { message: error?.code }, { shouldFocus: true });
    }
  }, [error, form, invalidFieldName]);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  return {
    control: form.control,
    submitForm: () => submit(closeForm),
    isSubmitting: form.formState.isSubmitting,
    error: invalidFieldName ? null : error,
  };
}
