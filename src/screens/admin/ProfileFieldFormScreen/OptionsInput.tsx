import {
  countCodePoints,
  MAX_FIELD_OPTION_COUNT,
  MAX_FIELD_TEXT_LENGTH,
  MIN_FIELD_OPTION_COUNT,
  type ProfileField,
  type ProfileFieldForm,
} from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertText } from '../../../components/common/AlertText';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import { useServices } from '../../../hooks/useServices';
import { createStyles } from '../../../theme';
import { getErrorMessage } from '../../../utils/getErrorMessage';

type Option = ProfileField['options'][number];

export function OptionsInput({ control }: { control: Control<ProfileFieldForm> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { generateId } = useServices();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'options' });
  const createOption = (): Option => ({ id: generateId(), label: '' });
  const [blankOptions] = useState(() =>
    Array.from({ length: MIN_FIELD_OPTION_COUNT }, createOption),
  );
  const [addedOptionId, setAddedOptionId] = useState<string>();
  const options = value.length > 0 ? value : blankOptions;

  function addOption(): void {
    const option = createOption();
    setAddedOptionId(option.id);
    onChange([...options, option]);
  }

  return (
    <View style={styles.options}>
      {options.map((option, index) => (
        <View key={option.id} style={styles.option}>
          <View style={styles.input}>
            <TextField
              label={t('profiles.fields.option', { number: index + 1 })}
              value={option.label}
              error={
                countCodePoints(option.label.trim()) > MAX_FIELD_TEXT_LENGTH
                  ? t('common.tooLongForLimit', { maxLength: MAX_FIELD_TEXT_LENGTH })
                  : undefined
              }
              autoFocus={option.id === addedOptionId}
              onChangeText={(label) =>
                onChange(options.map((other) => (other === option ? { ...option, label } : other)))
              }
            />
          </View>
          <IconButton
            icon="remove-circle-outline"
            label={t('profiles.fields.removeOption', { number: index + 1 })}
            disabled={options.length <= MIN_FIELD_OPTION_COUNT}
            onPress={() => onChange(options.filter((other) => other !== option))}
          />
        </View>
      ))}
      {!!error?.message && (
        <AlertText variant="small" color="danger">
          {getErrorMessage({ code: error.message })}
        </AlertText>
      )}
      <Button
        label={t('profiles.fields.addOption')}
        icon="add"
        variant="secondary"
        isCompact
        disabled={options.length >= MAX_FIELD_OPTION_COUNT}
        onPress={addOption}
      />
      <AppText variant="caption" color="textSecondary">
        {t('profiles.fields.optionsHint', { maxCount: MAX_FIELD_OPTION_COUNT })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { gap: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  input: { flex: 1 },
}));
