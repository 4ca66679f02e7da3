import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Scrim, type DialogModalProps } from './DialogModal';

export const SHEET_EXIT_DURATION_MS = 200;
const ANIMATION = { duration: SHEET_EXIT_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** A shorter or sideways movement belongs to the content. */
const DRAG_THRESHOLDS: [number, number] = [-10, 10];

export interface SheetContentProps {
  /**
   * `scroll` fits and scrolls the content. `fill` takes the full height, for a virtualized list,
   * and is dragged by its title.
   */
  layout?: 'scroll' | 'fill';
  /** Adds the padding and gaps of a form. */
  isPadded?: boolean;
  /** An avatar before the title. Omitted with large text. */
  titleLeading?: ReactNode;
  /** A compact button beside the title, by default of the `text` variant. */
  headerAction?: ButtonProps;
  /** Makes Close the default `headerAction`, for a sheet that can cover the scrim. */
  hasCloseButton?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The library takes its handle as a component, and would remount an inline one at each render. */
const HeadingContext = createContext<ReactNode>(null);

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.grip} />
      {useContext(HeadingContext)}
    </>
  );
}

/** Keeps its last `children`, whose state the caller may already have reset during the exit. */
const Freeze = memo(
  function Freeze(props: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return props.children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

/** Slides in at mount, and out when `isVisible` becomes false. */
export function SheetPanel({
  isVisible,
  title,
  onClose,
  layout = 'scroll',
  isPadded,
  titleLeading,
  headerAction,
  hasCloseButton = layout === 'fill',
  footer,
  children,
}: DialogModalProps & SheetContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<Sheet>(null);
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height - insets.top);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isLeaving, setIsLeaving] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // The library calls back with the props of the animation's start, so the current ones decide here.
  const reportClose = useEffectEvent(onClose);
  useEffect(() => {
    if (isLeaving) reportClose();
  }, [isLeaving]);
  useEffect(() => {
    if (!isVisible) sheetRef.current?.forceClose();
  }, [isVisible]);

  const isScrollLayout = layout === 'scroll';
  // The margin is required: after a resize the library does not move a sheet to position 0.
  const maxHeight = Math.max(availableHeight - spacing.xl, spacing.xl);
  const bottomHeight = insets.bottom + (footer ? footerHeight : 0);
  // A long title in large text could fill the sheet and leave the buttons out of reach.
  const isHeadingScrollable = isLargeText && isScrollLayout;
  const action = headerAction ?? (hasCloseButton && { label: t('common.close'), onPress: onClose });
  const heading = (
    <Freeze isFrozen={!isVisible}>
      {!!title && (
        <View style={styles.heading}>
          {!!titleLeading && !isLargeText && (
            <View style={styles.titleLeading}>{titleLeading}</View>
          )}
          <AppText role="heading" variant="headline" style={styles.title}>
            {title}
          </AppText>
          {action && <Button variant="text" isCompact {...action} />}
        </View>
      )}
    </Freeze>
  );
  const content = <Freeze isFrozen={!isVisible}>{children}</Freeze>;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={onClose} />
      </Animated.View>
      <View
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
        style={styles.column}
      >
        <HeadingContext value={!isHeadingScrollable && heading}>
          <Sheet
            ref={sheetRef}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION}
            snapPoints={isScrollLayout ? undefined : [maxHeight]}
            maxDynamicContentSize={maxHeight}
            enableDynamicSizing={isScrollLayout}
            enableContentPanningGesture={isScrollLayout}
            enablePanDownToClose
            enableOverDrag={false}
            overDragResistanceFactor={0}
            activeOffsetY={DRAG_THRESHOLDS}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            // By default the whole content is one element for a screen reader.
            accessible={null}
            accessibilityRole={null}
            accessibilityLabel={null}
            onAnimate={(_fromIndex, toIndex) => setIsLeaving(toIndex === -1)}
            onClose={() => setIsLeaving(true)}
            style={styles.sheet}
          >
            {isScrollLayout ? (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={{ paddingBottom: bottomHeight + spacing.lg }}
              >
                {isHeadingScrollable && heading}
                <View style={isPadded && styles.padded}>{content}</View>
              </BottomSheetScrollView>
            ) : (
              <View style={[styles.fill, { maxHeight, paddingBottom: bottomHeight }]}>
                {content}
              </View>
            )}
            {!!footer && (
              <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
                <View
                  onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                  style={[styles.padded, styles.footerContent]}
                >
                  {footer}
                </View>
              </View>
            )}
          </Sheet>
        </HeadingContext>
      </View>
      {/* Takes the second tap of a double tap. */}
      {!isVisible && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    opacity: opacities.disabled,
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  titleLeading: { marginLeft: spacing.lg, marginRight: -spacing.xs },
  title: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.surface },
  footerContent: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
