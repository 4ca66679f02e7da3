import { isFieldPublished, type CommonValue, type FilledField } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipGroup';
import { Icon } from '../common/Icon';

export interface FieldListProps {
  filledFields: FilledField[];
  /** The values that the viewer has too. */
  commonValues?: CommonValue[];
}

function FieldRow({
  field,
  labels,
  commonLabels,
}: FilledField & { commonLabels: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const text = labels.join(', ');
  const openDirectory = (value: string): void =>
    navigation.navigate('Directory', { fieldId: field.id, value });
  const fieldLabel = (
    <AppText variant="small" color="textSecondary" style={styles.text}>
      {field.label}
    </AppText>
  );

  if (!isFieldPublished(field)) {
    return (
      <View style={styles.row}>
        <View style={styles.text}>
          {fieldLabel}
          <View style={styles.value}>
            <Icon name="lock-closed" size="xs" color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {t('profiles.privateValue')}
            </AppText>
          </View>
        </View>
        <AppText weight="semibold" style={styles.text}>
          {text}
        </AppText>
      </View>
    );
  }
  if (field.type === 'tags') {
    return (
      <View style={[styles.row, styles.tags]}>
        {fieldLabel}
        <ChipRow>
          {labels.map((label) => {
            const isCommon = commonLabels.includes(label);
            return (
              <Chip
                key={label}
                label={label}
                icon={isCommon ? 'sparkles' : undefined}
                isTinted={isCommon}
                onPress={() => openDirectory(label)}
              />
            );
          })}
        </ChipRow>
      </View>
    );
  }
  return (
    <AppPressable
      feedback="highlight"
      accessibilityHint={t('profiles.valueHint')}
      onPress={() => openDirectory(text)}
      style={styles.row}
    >
      {fieldLabel}
      <View style={styles.value}>
        {commonLabels.length > 0 && <Icon name="sparkles" size="sm" color="primaryText" />}
        <AppText weight="semibold" color="primaryText" style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-forward" size="sm" color="textSecondary" />
      </View>
    </AppPressable>
  );
}

/** Rows for a card. A published value opens the directory with everyone who has it. */
export function FieldList({ filledFields, commonValues = [] }: FieldListProps): ReactElement[] {
  return filledFields.map(({ field, labels }) => (
    <FieldRow
      key={field.id}
      field={field}
      labels={labels}
      commonLabels={commonValues
        .filter((common) => common.field.id === field.id)
        .map(({ value }) => value)}
    />
  ));
}

const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The card clips the border of a row that comes first.
    marginTop: -borderWidths.thin,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  tags: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch', rowGap: spacing.xxs },
  value: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, minWidth: 0 },
}));
