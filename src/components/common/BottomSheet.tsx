import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { SheetHandle } from './SheetHandle';

const ENTRANCE_TIMING = { animationDuration: 180, animationTimingFunction: 'ease-out' } as const;
const FADE_IN = { ...ENTRANCE_TIMING, animationName: { from: { opacity: 0 } } };
const SLIDE_IN = {
  ...ENTRANCE_TIMING,
  animationName: { from: { transform: [{ translateY: 96 }] } },
};

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  /** `scroll` fits and scrolls the content. `fill` takes the full height, for a virtualized list. */
  layout?: 'scroll' | 'fill';
  /** Adds the padding and gaps of a form. */
  isPadded?: boolean;
  /** The sheet has left the screen. Not called on Android. */
  onDismiss?: () => void;
  /** A text button beside the title. */
  headerAction?: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  layout = 'scroll',
  isPadded,
  onDismiss,
  headerAction,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A long title in large text could fill the sheet and leave the buttons out of reach.
  const isHeadingScrollable = useTheme().isLargeText && layout === 'scroll';
  const heading = !!title && (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {headerAction && <Button variant="text" isCompact {...headerAction} />}
    </View>
  );
  return (
    <Modal
      visible={isVisible}
      accessibilityLabel={title ?? t('common.moreOptions')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, FADE_IN]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={styles.scrim}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            layout === 'fill' && styles.fill,
            { paddingBottom: insets.bottom },
            SLIDE_IN,
          ]}
        >
          <SheetHandle onClose={onClose}>{!isHeadingScrollable && heading}</SheetHandle>
          {layout === 'fill' ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {isHeadingScrollable && heading}
              <View style={isPadded && styles.padded}>{children}</View>
            </ScrollView>
          )}
          {!!footer && <View style={[styles.padded, styles.content]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    marginTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { paddingBottom: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
