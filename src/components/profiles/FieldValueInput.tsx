import {
  getValueLabels,
  MAX_FIELD_TEXT_LENGTH,
  MAX_TAG_LENGTH,
  type ProfileField,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldValueCounts } from '../../hooks/members/useFieldIndex';
import { useDialogs } from '../../hooks/useDialogs';
import { getFieldErrorMessage } from '../../utils/getErrorMessage';
import { AlertText } from '../common/AlertText';
import { AppText } from '../common/AppText';
import { PickerField } from '../events/PickerField';
import { TextValueInput, type ValueInputProps } from './TextValueInput';

function ChoiceInput({ field, value, hint, error, onChange }: ValueInputProps): ReactElement {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const noOption = { id: '', label: t('profiles.form.noChoice') };
  const actions = [...field.options, noOption].map(({ id, label }) => ({
    label,
    isSelected: value.includes(id),
    onPress: () => onChange([id]),
  }));
  return (
    <PickerField
      icon="list-outline"
      label={field.label}
      value={getValueLabels(field, value)[0] ?? noOption.label}
      isInvalid={!!error}
      onPress={() => showActionSheet({ title: field.label, actions })}
    >
      {!!error && (
        <AlertText variant="small" color="danger">
          {error}
        </AlertText>
      )}
      {!!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </PickerField>
  );
}

function SuggestingInput(props: ValueInputProps): ReactElement {
  const labelsInUse = useFieldValueCounts(props.field.id).map(({ label }) => label);
  return <TextValueInput {...props} labelsInUse={labelsInUse} />;
}

interface FieldValueInputProps<TValues extends FieldValues, TOutput> {
  /** Of a form whose `values` come from `toFormValues`. */
  control: Control<TValues, unknown, TOutput>;
  field: ProfileField;
  autoFocus?: boolean;
  /** Suggestions are other members' values, which only an active account may read. */
  hasSuggestions?: boolean;
}

export function FieldValueInput<TValues extends FieldValues, TOutput>({
  control,
  field,
  autoFocus,
  hasSuggestions = true,
}: FieldValueInputProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `values.${field.id}` as FieldPath<TValues> });
  const FreeTextInput = hasSuggestions ? SuggestingInput : TextValueInput;
  const Input = field.type === 'choice' ? ChoiceInput : FreeTextInput;

  function translateError(code: string | undefined): string {
    return code === 'too_long' && field.type === 'tags'
      ? t('profiles.form.tagTooLong', { maxLength: MAX_TAG_LENGTH })
      : getFieldErrorMessage(code, MAX_FIELD_TEXT_LENGTH);
  }

  return (
    <Input
      field={field}
      value={value ?? ['']}
      hint={
        field.visibility === 'admins' ? t(`profiles.form.privateHints.${field.editor}`) : undefined
      }
      error={error && translateError(error.message)}
      inputRef={ref}
      autoFocus={autoFocus}
      onChange={onChange}
      onBlur={onBlur}
    />
  );
}
