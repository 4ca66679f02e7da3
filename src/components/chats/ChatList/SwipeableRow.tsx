import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ChatAction } from '../../../hooks/chats/useChatMenuActions';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme } from '../../../theme';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { useSwipeGesture, type SwipeOptions } from './useSwipeGesture';

interface SwipeableRowProps extends SwipeOptions {
  /** The last action is the primary one. */
  actions: ChatAction[];
  isDimmed: boolean;
  onAction: (action: ChatAction) => void;
  children: ReactNode;
}

/** ReanimatedSwipeable is not used: its two gestures and six animated views are slow to mount. */
export function SwipeableRow({
  actions,
  isDimmed,
  onAction,
  children,
  ...swipeOptions
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { isSwiped, onClose } = swipeOptions;
  const { gesture, rowStyle } = useSwipeGesture(actions.length * sizes.swipeAction, swipeOptions);

  // A closed row has only the empty slots, so that screen readers find no hidden button.
  function renderActions(): ReactNode {
    return (
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <View
            key={action.label}
            style={[styles.slot, index === actions.length - 1 && styles.primarySlot]}
          >
            {isSwiped && (
              <AppPressable
                style={[styles.button, isDimmed && styles.dimmed]}
                onPress={() => onAction(action)}
              >
                <Icon name={action.icon} size="md" color="onPrimary" />
                <AppText
                  variant="caption"
                  weight="semibold"
                  color="onPrimary"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {action.label}
                </AppText>
              </AppPressable>
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {renderActions()}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, rowStyle]}>
          {children}
          {isSwiped && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, sizes, spacing }) => ({
  container: { overflow: 'hidden' },
  row: { backgroundColor: colors.surface },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  slot: { width: sizes.swipeAction, backgroundColor: colors.muted },
  primarySlot: { backgroundColor: colors.primary },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  dimmed: { opacity: opacities.disabled },
}));
