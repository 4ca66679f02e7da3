import { groupVisibilitySchema, type GroupDetails } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GROUP_VISIBILITY_ICONS } from '../../constants/icons';
import { InlineError } from '../common/InlineError';
import { RadioGroup } from '../common/RadioGroup';

/** The `visibility` of the form in the enclosing `FormProvider`. */
export function VisibilityField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<GroupDetails, 'visibility'>({ name: 'visibility' });
  return (
    <>
      <RadioGroup
        label={label}
        options={groupVisibilitySchema.options.map((value) => ({
          value,
          label: t(`groups.visibility.${value}.label`),
          description: t(`groups.visibility.${value}.description`),
          icon: GROUP_VISIBILITY_ICONS[value],
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <InlineError error={fieldState.error && { code: fieldState.error.message }} />
    </>
  );
}
