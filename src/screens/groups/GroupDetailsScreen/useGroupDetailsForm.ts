import {
  DomainError,
  groupDetailsSchema,
  isVisibilityWidened,
  type Group,
  type GroupDetails,
  type GroupVisibility,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { pick } from 'es-toolkit/object/pick';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm, type EditForm } from '../../../hooks/useEditForm';
import { showToast } from '../../../utils/toast';

export function useGroupDetailsForm(group: Group, isCoverPending: boolean): EditForm<GroupDetails> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const requestCount = usePendingRequestCount(group.id);
  const [updateGroup] = groupsApi.useUpdateGroupMutation();

  async function confirmVisibility(from: GroupVisibility, to: GroupVisibility): Promise<boolean> {
    if (from !== group.visibility) {
      throw new DomainError('visibility_conflict', `from=${from}, stored=${group.visibility}`);
    }
    if (to !== 'hidden' && !isVisibilityWidened(from, to)) return true;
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

  const editForm = useEditForm({
    schema: groupDetailsSchema,
    storedValues: pick(group, ['name', 'description', 'visibility', 'cover']),
    save: async (details, { visibility: from, ...baseline }) => {
      const { visibility: to, ...fields } = details;
      const visibilityChange = from === to ? null : { from, to };
      if (visibilityChange && !(await confirmVisibility(from, to))) return null;
      await updateGroup({ groupId: group.id, ...fields, baseline, visibilityChange }).unwrap();
      showToast(t('groups.settings.details.saved'));
      return details;
    },
  });
  const { form, isDirty, error } = editForm;
  useDiscardPrompt(isDirty || isCoverPending);

  // The admin has to see the other admin's choice before replacing it.
  useEffect(() => {
    if (error?.code === 'visibility_conflict') form.resetField('visibility');
  }, [error, form]);

  return editForm;
}
