import {
  CONTACT_KINDS,
  contactsFormSchema,
  createValuesFormSchema,
  getValueChanges,
  parseJoinYear,
  profileFormSchema,
  toFormValues,
  toProfileFormValues,
  type ContactDetails,
  type FieldValues,
  type ProfileField,
  type ProfileFormOutput,
  type ProfileFormValues,
} from '@clubroom/domain';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { membersApi } from '../../api/members.api';
import { useEditForm } from '../useEditForm';

export interface ProfileDetails {
  fields: ProfileField[];
  values: FieldValues;
  contacts: ContactDetails;
}

type DetailInputs = Omit<ProfileDetails, 'fields'>;

export interface ProfileForm {
  control: Control<ProfileFormValues & DetailInputs, unknown, ProfileFormOutput & DetailInputs>;
  isDirty: boolean;
  /** True while a chosen photo is uploading or has failed. */
  isPhotoPending: boolean;
  setIsPhotoPending: (isPending: boolean) => void;
  /** Stays true after a successful save, until the screen closes. */
  isSaving: boolean;
  saveError: unknown;
  submit: (onSaved?: () => void) => Promise<void>;
}

export function useProfileForm(
  storedProfile: ProfileFormValues,
  { fields, ...stored }: ProfileDetails,
  confirmSave?: (profile: ProfileFormOutput, values: FieldValues) => Promise<boolean> | boolean,
): ProfileForm {
  const [saveProfile, { isLoading, isSuccess }] = membersApi.useSaveProfileMutation();
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const { form, isDirty, error, submit } = useEditForm({
    schema: profileFormSchema.extend({
      values: createValuesFormSchema(fields),
      contacts: contactsFormSchema,
    }),
    storedValues: {
      ...storedProfile,
      values: toFormValues(fields, stored.values),
      contacts: pick(stored.contacts, CONTACT_KINDS),
    },
    mode: 'onTouched',
    save: async ({ values, contacts, ...profile }, formBaseline) => {
      const { values: baselineValues, contacts: baselineContacts, ...baseline } = formBaseline;
      if (confirmSave && !(await confirmSave(profile, values))) return null;
      // Profile setup starts from imported values, which the profile does not hold yet.
      const isSetup = !storedProfile.hasAcceptedTerms;
      await saveProfile({
        ...profile,
        baseline: { ...baseline, joinYear: parseJoinYear(baseline.joinYear) },
        valueChanges: getValueChanges(values, isSetup ? {} : baselineValues),
        contactChanges: pickBy(contacts, (value, kind) => value !== baselineContacts[kind]),
      }).unwrap();
      return { ...toProfileFormValues(profile), values: toFormValues(fields, values), contacts };
    },
  });

  return {
    control: form.control,
    isDirty: isDirty || isPhotoPending,
    isPhotoPending,
    setIsPhotoPending,
    isSaving: isLoading || (isSuccess && !isDirty),
    saveError: error,
    submit,
  };
}
