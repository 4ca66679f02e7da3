import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, MAX_BAR_FONT_SCALE, type ColorName, type IconSize } from '../../theme';
import type { IconName } from '../../types/icon';
import { showToast } from '../../utils/toast';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  /** Offline, dims the button, and a press shows why it is unavailable. */
  requiresConnection?: boolean;
}

interface IconButtonProps extends IconAction {
  color?: ColorName;
  size?: IconSize;
  isLabelVisible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled = false,
  requiresConnection = false,
  color = 'textSecondary',
  size,
  isLabelVisible,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() =>
        isBlockedOffline ? showToast(t('common.requiresConnection')) : void onPress()
      }
      style={[
        styles.button,
        isLabelVisible && styles.labelled,
        style,
        (disabled || isBlockedOffline) && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={size} />
      {isLabelVisible && (
        <AppText
          variant="small"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(({ opacities, radii, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  labelled: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  disabled: { opacity: opacities.disabled },
}));
