import {
  parseJoinYear,
  profileFormSchema,
  toProfileFormValues,
  type ProfileFormOutput,
  type ProfileFormValues,
} from '@clubroom/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { membersApi } from '../../api/members.api';
import { useEditForm } from '../useEditForm';

export interface ProfileForm {
  control: Control<ProfileFormValues, unknown, ProfileFormOutput>;
  isDirty: boolean;
  /** True while a chosen photo is uploading or has failed. */
  isPhotoPending: boolean;
  setIsPhotoPending: (isPending: boolean) => void;
  /** Stays true after a successful save, until the screen closes. */
  isSaving: boolean;
  saveError: unknown;
  submit: (onSaved?: () => void) => Promise<void>;
}

export function useProfileForm(storedValues: ProfileFormValues): ProfileForm {
  const [saveProfile, { isLoading, isSuccess }] = membersApi.useSaveProfileMutation();
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const { form, isDirty, error, submit } = useEditForm({
    schema: profileFormSchema,
    storedValues,
    mode: 'onTouched',
    save: async (profile, { joinYear, ...otherValues }) => {
      const baseline = { ...otherValues, joinYear: parseJoinYear(joinYear) };
      await saveProfile({ ...profile, baseline }).unwrap();
      return toProfileFormValues(profile);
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
