import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

interface SpinnerProps {
  color?: ColorName;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ color = 'primaryText', label, style }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      color={colors[color]}
      accessible
      accessibilityLabel={label ?? t('common.loading')}
      style={style}
    />
  );
}
