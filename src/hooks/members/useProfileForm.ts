import {
  profileFormSchema,
  type ProfileFormOutput,
  type ProfileFormValues,
} from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { membersApi } from '../../api/members.api';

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

/** Fields that the member has not edited follow `savedValues`, which may start as a cached copy. */
export function useProfileForm(savedValues: ProfileFormValues): ProfileForm {
  const [saveProfile, { isLoading, isSuccess, error }] = membersApi.useSaveProfileMutation();
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: savedValues,
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
    resolver: zodResolver(profileFormSchema),
  });

  return {
    control,
    isDirty: Object.values(formState.dirtyFields).includes(true) || isPhotoPending,
    isPhotoPending,
    setIsPhotoPending,
    isSaving: isLoading || isSuccess,
    saveError: error,
    submit: (onSaved) =>
      handleSubmit(async (profile) => {
        const result = await saveProfile(profile);
        if (!result.error) onSaved?.();
      })(),
  };
}
