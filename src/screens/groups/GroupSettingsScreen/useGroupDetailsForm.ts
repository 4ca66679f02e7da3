import {
  groupDetailsSchema,
  isVisibilityWidened,
  type Group,
  type GroupDetails,
  type GroupVisibility,
} from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { compact } from 'es-toolkit/array/compact';
import { pick } from 'es-toolkit/object/pick';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { showToast } from '../../../utils/toast';

interface GroupDetailsForm {
  form: UseFormReturn<GroupDetails>;
  isDirty: boolean;
  isSaving: boolean;
  error: unknown;
  saveDetails: () => Promise<void>;
}

/** Untouched fields follow `group` live and are never sent, so they cannot undo another admin's edit. */
export function useGroupDetailsForm(group: Group): GroupDetailsForm {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const requestCount = usePendingRequestCount(group.id);
  const [updateGroup, { isLoading, error }] = groupsApi.useUpdateGroupMutation();
  const form = useForm<GroupDetails>({
    resolver: zodResolver(groupDetailsSchema),
    values: pick(group, ['name', 'description', 'visibility']),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  useDiscardPrompt(isDirty);

  async function confirmVisibility(to: GroupVisibility): Promise<boolean> {
    if (to !== 'hidden' && !isVisibilityWidened(group.visibility, to)) return true;
    const keyPrefix = `groups.settings.details.confirmVisibility.${to}` as const;
    const paragraphs = [
      t(`${keyPrefix}.message`),
      to !== 'request' && requestCount > 0 && t(`groups.settings.details.pendingRequests.${to}`),
    ];
    return confirm({
      title: t(`${keyPrefix}.title`, { name: group.name }),
      message: compact(paragraphs).join(' '),
      confirmLabel: t(`${keyPrefix}.confirm`),
    });
  }

  const saveDetails = form.handleSubmit(async (details) => {
    const isVisibilityChanged = dirtyFields.visibility === true;
    if (isVisibilityChanged && !(await confirmVisibility(details.visibility))) return;
    const result = await updateGroup({
      groupId: group.id,
      name: dirtyFields.name ? details.name : null,
      description: dirtyFields.description ? details.description : null,
      visibilityChange: isVisibilityChanged
        ? { from: group.visibility, to: details.visibility }
        : null,
    });
    if (result.error) return;
    form.reset(details, { keepDirtyValues: false, keepDirty: false });
    showToast(t('groups.settings.details.saved'));
  });

  return { form, isDirty, isSaving: isLoading, error, saveDetails };
}
