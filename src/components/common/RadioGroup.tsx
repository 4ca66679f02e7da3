import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface RadioGroupProps<TValue extends string> {
  label: string;
  hint?: string;
  options: readonly { value: TValue; label: string; description?: string; icon?: IconName }[];
  value: TValue | null | undefined;
  onChange: (value: NoInfer<TValue>) => void;
  disabled?: boolean;
}

export function RadioGroup<TValue extends string>({
  label,
  hint,
  options,
  value,
  onChange,
  disabled,
}: RadioGroupProps<TValue>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      <Card role="radiogroup" aria-label={label} isPadded={false}>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={isChecked && styles.checked}
              trailing={<SelectionMark shape="radio" isChecked={isChecked} />}
            />
          );
        })}
      </Card>
      {!!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  group: { gap: spacing.sm },
  checked: { backgroundColor: colors.primarySoft },
}));
