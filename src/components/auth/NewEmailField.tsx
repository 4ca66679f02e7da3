import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';

interface NewEmailFieldProps {
  control: Control<{ email: string }>;
  hint: string;
  onSubmit: () => unknown;
}

export function NewEmailField({ control, hint, onSubmit }: NewEmailFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="email"
      label={t('lifecycle.newEmail')}
      hint={hint}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={() => void onSubmit()}
    />
  );
}
