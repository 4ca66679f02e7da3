import {
  collections,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  type GroupDetails,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { CoverField } from '../media/cover/CoverField';
import { DuplicateNameNotice } from './DuplicateNameNotice';
import { VisibilityField } from './VisibilityField';

interface GroupDetailsFieldsProps {
  groupId?: string;
  onCoverPendingChange: (isPending: boolean) => void;
}

/** The cover, name, description and visibility of the form in the enclosing `FormProvider`. */
export function GroupDetailsFields({
  groupId,
  onCoverPendingChange,
}: GroupDetailsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<GroupDetails>();
  const { field: coverField } = useController({ control, name: 'cover' });
  const name = useWatch({ control, name: 'name' });
  const { dirtyFields, isSubmitting } = useFormState({ control });
  // During a creation, the listener reports the new group itself.
  const shouldCheckName = dirtyFields.name === true && !isSubmitting;
  return (
    <>
      <CoverField
        id={groupId ?? 'newGroup'}
        documentPath={groupId && collections.groups.getDocumentPath(groupId)}
        value={coverField.value}
        onChange={coverField.onChange}
        onPendingChange={onCoverPendingChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('groups.form.name')}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
      />
      {shouldCheckName && <DuplicateNameNotice name={name} groupId={groupId} />}
      <FormTextField
        control={control}
        name="description"
        label={t('groups.form.description')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <VisibilityField label={t('groups.form.visibility')} />
    </>
  );
}
