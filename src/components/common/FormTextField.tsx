import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { getFieldErrorMessage } from '../../utils/getErrorMessage';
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
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && getFieldErrorMessage(error.message, fieldProps.maxLength)}
    />
  );
}
