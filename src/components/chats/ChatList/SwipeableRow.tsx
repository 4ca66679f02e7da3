import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ChatAction } from '../../../hooks/chats/useChatMenuActions';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

interface SwipeableRowProps {
  /** The last action is the primary one. */
  actions: ChatAction[];
  /** True from the start of a swipe. Setting it to false closes the row. */
  isSwiped: boolean;
  isDimmed: boolean;
  onSwipeStart: () => void;
  onClose: () => void;
  onAction: (action: ChatAction) => void;
  children: ReactNode;
}

export function SwipeableRow({
  actions,
  isSwiped,
  isDimmed,
  onSwipeStart,
  onClose,
  onAction,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasSwipedRef = useRef(false);

  useEffect(() => {
    if (wasSwipedRef.current && !isSwiped) swipeableRef.current?.close();
    wasSwipedRef.current = isSwiped;
  }, [isSwiped]);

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
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={onSwipeStart}
      onSwipeableClose={onClose}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, opacities, sizes, spacing }) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  slot: { width: sizes.swipeAction, backgroundColor: colors.muted },
  primarySlot: { backgroundColor: colors.primary },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  dimmed: { opacity: opacities.disabled },
}));
