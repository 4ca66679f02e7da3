import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { CoverHeaderContext } from '../../../context/CoverHeaderContext';
import { useIsPictureCompact } from '../../../hooks/useIsCompactHeight';
import { createStyles, useTheme } from '../../../theme';
import type { IconAction } from '../IconButton';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';

/** The bar's colour fades in over this scroll distance, around the picture's lower edge. */
const FADE_DISTANCE = 32;

export interface CoverOptions {
  /** Fills its parent. */
  picture: ReactNode;
  /**
   * Holds the title, and scrolls away with the picture. All but its controls must set
   * `pointerEvents`, so that a drag reaches the list beneath.
   */
  renderSummary: (isCollapsed: boolean) => ReactNode;
  /** Replace the summary's controls while it is out of view. */
  collapsedActions?: readonly IconAction[];
  /** Shown only over the picture, so that the collapsed bar has room for the title. */
  expandedActions?: readonly IconAction[];
  /** Stays below the bar, such as tabs. */
  pinned?: ReactNode;
  /** Collapses the header at any scroll offset, as for a search. */
  isCollapseForced?: boolean;
}

interface CoverHeaderProps extends CoverOptions {
  bar: ScreenHeaderProps;
  /** Precedes `pinned`, or else the summary, so that it never separates the title from `children`. */
  banner: ReactNode;
  sideInsets: ViewStyle;
  children: ReactNode;
}

/** Overlaps `children`, and collapses into the plain bar as their `CoverScrollView` scrolls. */
export function CoverHeader({
  picture,
  renderSummary,
  collapsedActions = [],
  expandedActions = [],
  pinned,
  isCollapseForced = false,
  bar: { title, subtitle, actions = [], ...barProps },
  banner,
  sideInsets,
  children,
}: CoverHeaderProps): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { top: statusBarHeight } = useSafeAreaInsets();
  const barHeight = statusBarHeight + sizes.header;
  const pictureOverhang = useIsPictureCompact() ? FADE_DISTANCE / 2 : sizes.cover - sizes.header;
  const summaryRef = useRef<View>(null);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const maxOffset = pictureOverhang + summaryHeight;
  const scrollOffset = useSharedValue(0);
  const layout = useMemo(
    () => ({ overlapHeight: isCollapseForced ? 0 : maxOffset, scrollOffset }),
    [isCollapseForced, maxOffset, scrollOffset],
  );

  // `onLayout` follows the first paint, and a list would then scroll to keep its rows in position.
  useLayoutEffect(() => {
    summaryRef.current?.measure((_x, _y, _width, height) => setSummaryHeight(height));
  }, []);

  const offset = useDerivedValue(() =>
    isCollapseForced ? maxOffset : Math.min(Math.max(scrollOffset.get(), 0), maxOffset),
  );
  useAnimatedReaction(
    () => offset.get() >= maxOffset,
    (isAtEnd, wasAtEnd) => {
      if (isAtEnd !== wasAtEnd) scheduleOnRN(setIsCollapsed, isAtEnd);
    },
  );
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -offset.get() }] }));
  const barColorStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max((offset.get() - pictureOverhang) / FADE_DISTANCE + 0.5, 0), 1),
  }));

  return (
    <View style={styles.container}>
      <View style={[styles.bar, sideInsets, { height: barHeight, paddingTop: statusBarHeight }]}>
        <View style={[styles.statusBarBacking, { height: statusBarHeight }]} />
        <Animated.View style={[styles.barColor, barColorStyle]} />
        <ScreenHeader
          {...barProps}
          {...(isCollapsed && { title, subtitle })}
          actions={[...(isCollapsed ? collapsedActions : expandedActions), ...actions]}
          isOverPicture={!isCollapsed}
        />
      </View>
      <Animated.View
        // Reanimated inlines styles on the web, where `box-none` then has no effect.
        pointerEvents="box-none"
        style={[styles.header, { marginTop: -barHeight, marginBottom: -maxOffset }, offsetStyle]}
      >
        <View style={[styles.picture, { height: barHeight + pictureOverhang }]}>{picture}</View>
        <View
          ref={summaryRef}
          aria-hidden={isCollapsed}
          // A hidden screen reports a height of zero, which must not move its list.
          onLayout={({ nativeEvent }) =>
            setSummaryHeight(nativeEvent.layout.height || summaryHeight)
          }
          style={[styles.summary, sideInsets]}
        >
          {!pinned && banner}
          {renderSummary(isCollapsed)}
        </View>
        {!!pinned && (
          <View style={[styles.pinned, sideInsets]}>
            {banner}
            {pinned}
          </View>
        )}
      </Animated.View>
      <CoverHeaderContext value={layout}>{children}</CoverHeaderContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  bar: { zIndex: 3 },
  statusBarBacking: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.scrim,
  },
  barColor: { ...StyleSheet.absoluteFill, backgroundColor: colors.header },
  header: { zIndex: 2 },
  picture: { pointerEvents: 'none' },
  summary: { backgroundColor: colors.surface, pointerEvents: 'box-none' },
  pinned: { backgroundColor: colors.surface },
}));
