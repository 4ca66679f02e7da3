import { profileFieldFormSchema, type ProfileField, type ProfileFieldForm } from '@clubroom/domain';
import { omit } from 'es-toolkit/object/omit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profilesApi } from '../../../api/profiles.api';
import { useDialogs } from '../../../hooks/useDialogs';
import { useEditForm, type EditForm } from '../../../hooks/useEditForm';
import { useServices } from '../../../hooks/useServices';

const NEW_FIELD: ProfileFieldForm = {
  label: '',
  type: 'text',
  options: [],
  editor: 'member',
  visibility: 'members',
};

export function useFieldForm(storedField: ProfileField | undefined): EditForm<ProfileFieldForm> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const [newFieldId] = useState(useServices().generateId);
  const [saveField] = profilesApi.useSaveProfileFieldMutation();

  return useEditForm({
    schema: profileFieldFormSchema,
    storedValues: storedField ? omit(storedField, ['id', 'isRetired']) : NEW_FIELD,
    save: async (field, baseline) => {
      const isDisclosing = storedField?.visibility === 'admins' && field.visibility === 'members';
      const isConfirmed =
        !isDisclosing ||
        (await confirm({
          title: t('profiles.fields.disclose.title', { label: field.label }),
          message: t('profiles.fields.disclose.message'),
          confirmLabel: t('profiles.fields.disclose.confirm'),
          isDestructive: true,
        }));
      if (!isConfirmed) return null;
      await saveField({
        fieldId: storedField?.id ?? newFieldId,
        field,
        baseline: storedField ? baseline : null,
      }).unwrap();
      return field;
    },
  });
}
