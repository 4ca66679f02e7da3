import { newGroupSchema, type NewGroup } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../utils/toast';

interface CreateGroupForm {
  form: UseFormReturn<NewGroup>;
  isHiddenFromCreator: boolean;
  isCreating: boolean;
  error: unknown;
  createGroup: () => Promise<void>;
}

export function useCreateGroupForm(): CreateGroupForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useMemberId();
  const [idempotencyKey] = useState(useServices().generateId);
  const [sendCreation, { isLoading, error }] = groupsApi.useCreateGroupMutation();
  const form = useForm<NewGroup>({
    resolver: zodResolver(newGroupSchema),
    // `visibility` has no default, so that no group becomes public by oversight.
    defaultValues: { name: '', description: '', adminIds: [] },
  });
  const allowLeaving = useDiscardPrompt(Object.keys(form.formState.dirtyFields).length > 0);
  const [visibility, adminIds] = useWatch({
    control: form.control,
    name: ['visibility', 'adminIds'],
  });
  const isHiddenFromCreator = visibility === 'hidden' && !adminIds.includes(memberId);

  const createGroup = form.handleSubmit(async (newGroup) => {
    const { data } = await sendCreation({ ...newGroup, idempotencyKey });
    if (data === undefined) return;
    showToast(t('groups.create.done', { name: newGroup.name }));
    allowLeaving();
    if (isHiddenFromCreator) navigation.goBack();
    else navigation.replace('Group', data);
  });

  return { form, isHiddenFromCreator, isCreating: isLoading, error, createGroup };
}
