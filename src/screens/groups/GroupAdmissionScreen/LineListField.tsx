import {
  MAX_GROUP_RULE_COUNT,
  MAX_GROUP_RULE_LENGTH,
  MAX_JOIN_QUESTION_COUNT,
  MAX_JOIN_QUESTION_LENGTH,
  type AdmissionSettings,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import { useStyles } from './styles';

const LIMITS = {
  rules: { maxCount: MAX_GROUP_RULE_COUNT, maxLength: MAX_GROUP_RULE_LENGTH },
  joinQuestions: { maxCount: MAX_JOIN_QUESTION_COUNT, maxLength: MAX_JOIN_QUESTION_LENGTH },
};

interface LineListFieldProps {
  control: Control<AdmissionSettings>;
  name: keyof typeof LIMITS;
}

export function LineListField({ control, name }: LineListFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { value: lines, onChange },
    formState: { errors },
  } = useController({ control, name });
  const { maxCount, maxLength } = LIMITS[name];
  const keyPrefix = `groups.admission.${name}` as const;

  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="headline">
        {t(`${keyPrefix}.title`)}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t(`${keyPrefix}.hint`)}
      </AppText>
      {lines.map((line, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          <View style={styles.input}>
            <TextField
              label={t(`${keyPrefix}.item`, { number: lineIndex + 1 })}
              value={line}
              error={errors[name]?.[lineIndex] && t('common.tooLongForLimit', { maxLength })}
              // No stored line is blank, so only an added one mounts as such.
              autoFocus={line === ''}
              multiline
              isCompact
              submitBehavior="blurAndSubmit"
              onChangeText={(text) =>
                onChange(lines.map((other, index) => (index === lineIndex ? text : other)))
              }
            />
          </View>
          <IconButton
            icon="remove-circle-outline"
            label={t(`${keyPrefix}.remove`, { number: lineIndex + 1 })}
            onPress={() => onChange(lines.filter((_line, index) => index !== lineIndex))}
            style={styles.removeButton}
          />
        </View>
      ))}
      {lines.length < maxCount && (
        <Button
          label={t(`${keyPrefix}.add`)}
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => onChange([...lines, ''])}
          style={styles.addButton}
        />
      )}
    </View>
  );
}
