import { getValueKey, MAX_TAG_COUNT, type ProfileField } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { createStyles } from '../../theme';
import { getCanonicalSpelling, listSuggestions } from '../../utils/members/valueSuggestions';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipGroup';
import { TextField } from '../common/TextField';

/** The Latin, Arabic and East Asian commas. */
const TAG_SEPARATOR_PATTERN = /[,،、，]/;

export interface ValueInputProps {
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

/** A text, or tags. Suggestions outlast the focus, because a press on one blurs the input first. */
export function TextValueInput({
  field,
  value,
  labelsInUse = [],
  inputRef,
  onChange,
  onBlur,
  ...textFieldProps
}: ValueInputProps & { labelsInUse?: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [wasFocused, setWasFocused] = useState(false);
  const hasTags = field.type === 'tags';
  const tags = value.slice(0, -1);
  const text = value.at(-1) ?? '';
  const isComplete = hasTags ? tags.length >= MAX_TAG_COUNT : labelsInUse.includes(text);
  const suggestions = wasFocused && !isComplete ? listSuggestions(labelsInUse, text, tags) : [];

  function addTags(labels: string[], remainingText = ''): void {
    const addedTags = compact(
      labels.map((label) => getCanonicalSpelling(labelsInUse, label.trim())),
    );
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
          onChange([...tags, getCanonicalSpelling(labelsInUse, text)]);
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

const useStyles = createStyles(({ spacing }) => ({
  input: { gap: spacing.xs },
  suggestions: { gap: spacing.sm },
}));
