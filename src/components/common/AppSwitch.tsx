import type { ReactElement } from 'react';
import { Switch, type SwitchProps } from 'react-native';
import { useTheme } from '../../theme';

export function AppSwitch({
  label,
  ...switchProps
}: SwitchProps & { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      {...switchProps}
      accessibilityLabel={label}
      thumbColor={colors.onPrimary}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
    />
  );
}
