import { newGroupSchema, type NewGroup } from '@clubroom/domain';
import { useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm } from '../../../hooks/useEditForm';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../utils/toast';

type NewGroupValues = Omit<NewGroup, 'visibility'> & Partial<Pick<NewGroup, 'visibility'>>;

/** `visibility` has no default, so that no group becomes public unintentionally. */
const INITIAL_VALUES: NewGroupValues = {
  name: '',
  description: '',
  visibility: undefined,
  cover: null,
  adminIds: [],
};

interface CreateGroupForm {
  form: UseFormReturn<NewGroupValues, unknown, NewGroup>;
  isHiddenFromCreator: boolean;
  error: unknown;
  createGroup: () => Promise<void>;
}

export function useCreateGroupForm(isCoverPending: boolean): CreateGroupForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useMemberId();
  const [idempotencyKey] = useState(useServices().generateId);
  const [sendCreation] = groupsApi.useCreateGroupMutation();
  const createdGroup = useRef<{ groupId: string }>(null);
  const { form, isDirty, error, submit } = useEditForm<NewGroupValues, NewGroup>({
    schema: newGroupSchema,
    storedValues: INITIAL_VALUES,
    save: async (newGroup) => {
      createdGroup.current = await sendCreation({ ...newGroup, idempotencyKey }).unwrap();
      showToast(t('groups.create.done', { name: newGroup.name }));
      return newGroup;
    },
  });
  const allowLeaving = useDiscardPrompt(isDirty || isCoverPending);
  const [visibility, adminIds] = useWatch({
    control: form.control,
    name: ['visibility', 'adminIds'],
  });
  const isHiddenFromCreator = visibility === 'hidden' && !adminIds.includes(memberId);

  function closeForm(): void {
    allowLeaving();
    if (isHiddenFromCreator || createdGroup.current === null) navigation.goBack();
    else navigation.replace('Group', createdGroup.current);
  }

  return { form, isHiddenFromCreator, error, createGroup: () => submit(closeForm) };
}
