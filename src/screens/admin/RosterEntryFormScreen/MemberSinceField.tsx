import type { RosterFields } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/common/TextField';

export function MemberSinceField({ control }: { control: Control<RosterFields> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'memberSince' });
  return (
    <TextField
      label={t('admin.roster.fields.memberSince')}
      hint={t('admin.roster.form.memberSinceHint')}
      value={field.value ?? ''}
      onChangeText={(text) => field.onChange(text || null)}
      error={fieldState.error && t('errors.invalid_date')}
    />
  );
}
