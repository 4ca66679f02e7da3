import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useIsSplitLayout } from '../../hooks/useIsSplitLayout';
import { createStyles, useTheme } from '../../theme';
import type { ToastOptions } from '../../utils/toast';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

function ToastMessage({
  type,
  text1,
  isVisible,
  hide,
  props: { onUndo },
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.toast}>
      {type === 'error' && <Icon name="alert-circle" size="md" color="onHeader" />}
      <AppText variant="small" color="onHeader" style={styles.message}>
        {text1}
      </AppText>
      {onUndo && (
        <AppPressable
          style={styles.undoButton}
          onPress={() => {
            hide();
            onUndo();
          }}
        >
          <AppText variant="small" weight="bold" color="onHeaderSecondary">
            {t('common.undo')}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const renderToast = (params: ToastConfigParams<ToastOptions>): ReactElement => (
  <ToastMessage {...params} />
);
const TOAST_CONFIG: ToastConfig = { info: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const { sizes, spacing } = useTheme();
  // The split layout has no tab bar or floating button to clear, only a composer.
  const clearance = useIsSplitLayout() ? spacing.xl : sizes.floatingButtonClearance;
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const coveredHeight = Math.max(keyboardHeight, bottom + clearance);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      position="bottom"
      bottomOffset={coveredHeight + sizes.header}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  undoButton: { alignItems: 'center', justifyContent: 'center' },
}));
