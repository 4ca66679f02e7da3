import { isErrorCode } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../../utils/formatNumber';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

/** A `TextField` bound to react-hook-form. The message of a field error is an error code. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { maxLength } = fieldProps;

  function translateError(code: string | undefined): string {
    return code === 'too_long' && maxLength !== undefined
      ? t('common.tooLongForLimit', { maxLength: formatCount(maxLength) })
      : getErrorMessage({ code: isErrorCode(code) ? code : 'invalid_input' });
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && translateError(error.message)}
    />
  );
}
