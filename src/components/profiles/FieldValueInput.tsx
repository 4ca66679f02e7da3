import {
  getValueKey,
  getValueLabels,
  MAX_FIELD_TEXT_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  type ProfileField,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { useFieldValueCounts } from '../../hooks/members/useFieldValueCounts';
import { useDialogs } from '../../hooks/useDialogs';
import { createStyles } from '../../theme';
import { getFieldErrorMessage } from '../../utils/getErrorMessage';
import { adoptSpelling, listSuggestions } from '../../utils/members/valueSuggestions';
import { AlertText } from '../common/AlertText';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipGroup';
import { TextField } from '../common/TextField';
import { PickerField } from '../events/PickerField';

/** The Latin, Arabic and East Asian commas. */
const TAG_SEPARATOR_PATTERN = /[,،、，]/;

interface InputProps {
  field: ProfileField;
  /** In the format of `toFormValues`. */
  value: string[];
  hint: string | undefined;
  error: string | undefined;
  inputRef: Ref<TextInput>;
  autoFocus?: boolean;
  onChange: (value: string[]) => void;
  onBlur: () => void;
}

function ChoiceInput({ field, value, hint, error, onChange }: InputProps): ReactElement {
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

/** A text, or tags. Suggestions outlast the focus, because a press on one blurs the input first. */
function TextValueInput({
  field,
  value,
  labelsInUse = [],
  inputRef,
  onChange,
  onBlur,
  ...textFieldProps
}: InputProps & { labelsInUse?: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [wasFocused, setWasFocused] = useState(false);
  const hasTags = field.type === 'tags';
  const tags = value.slice(0, -1);
  const text = value.at(-1) ?? '';
  const isComplete = hasTags ? tags.length >= MAX_TAG_COUNT : labelsInUse.includes(text);
  const suggestions = wasFocused && !isComplete ? listSuggestions(labelsInUse, text, tags) : [];

  function addTags(labels: string[], remainingText = ''): void {
    const addedTags = compact(labels.map((label) => adoptSpelling(labelsInUse, label.trim())));
    onChange([...uniqBy([...tags, ...addedTags], getValueKey), remainingText]);
    // Marks the field as touched, so that a tag past a limit is reported at once.
    onBlur();
  }

  function changeText(nextText: string): void {
    const parts = hasTags ? nextText.split(TAG_SEPARATOR_PATTERN) : [nextText];
    if (parts.length === 1) onChange([...tags, nextText]);
    else addTags(parts.slice(0, -1), parts.at(-1)?.trimStart());
  }

  return (
    <View style={styles.input}>
      <TextField
        {...textFieldProps}
        ref={inputRef}
        label={field.label}
        value={text}
        placeholder={hasTags ? t('profiles.form.tagPlaceholder') : undefined}
        submitBehavior={hasTags ? 'submit' : undefined}
        onChangeText={changeText}
        onSubmitEditing={hasTags ? () => addTags([text]) : undefined}
        onFocus={() => setWasFocused(true)}
        onBlur={() => {
          onChange([...tags, adoptSpelling(labelsInUse, text)]);
          onBlur();
        }}
        aboveInput={
          tags.length > 0 && (
            <ChipRow>
              {tags.map((tag) => (
                <Chip
                  key={tag}
                  label={tag}
                  aria-label={t('profiles.form.removeTag', { tag })}
                  trailingIcon="close"
                  isSelected
                  onPress={() => onChange([...tags.filter((other) => other !== tag), text])}
                />
              ))}
            </ChipRow>
          )
        }
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((label) => (
            <Chip
              key={label}
              label={label}
              aria-label={t('profiles.form.suggestion', { label })}
              icon={hasTags ? 'add' : undefined}
              onPress={() => (hasTags ? addTags([label]) : onChange([label]))}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function SuggestingInput(props: InputProps): ReactElement {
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

const useStyles = createStyles(({ spacing }) => ({
  input: { gap: spacing.xs },
  suggestions: { gap: spacing.sm },
}));
