import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MenuOptions, SheetAction } from '../../../context/DialogContext';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { createStyles, useTheme } from '../../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Entrance } from '../Entrance';
import { Icon } from '../Icon';
import type { ActionHandlers } from './ActionList';
import { Scrim } from './DialogModal';

const MENU_WIDTH = 240;
const MAX_PREVIEW_HEIGHT_RATIO = 0.4;

interface MenuItemProps extends SheetAction {
  hasSeparator: boolean;
}

function MenuItem({
  label,
  description,
  icon,
  isDestructive,
  disabled = false,
  requiresConnection = false,
  hasSeparator,
  onPress,
}: MenuItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  const isUnavailable = disabled || isBlockedOffline;
  const detail = isBlockedOffline ? t('common.requiresConnection') : description;
  const color = isDestructive ? 'danger' : 'text';
  return (
    <AppPressable
      feedback="highlight"
      disabled={isUnavailable}
      onPress={onPress}
      style={[styles.item, hasSeparator && styles.separator, isUnavailable && styles.disabled]}
    >
      <View style={styles.itemTexts}>
        <AppText color={color}>{label}</AppText>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {icon && !isLargeText && <Icon name={icon} size="md" color={color} />}
    </AppPressable>
  );
}

/**
 * Draws `preview` over `target`, with `header` above it and the actions below, or beside it on a
 * low screen. The offsets are flex spacers, which shrink until the menu fits the window.
 */
export function AnchoredMenu({
  target,
  alignment = 'start',
  header,
  preview,
  actions,
  onSelect,
  onClose,
}: MenuOptions & ActionHandlers): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const isCompactHeight = useIsCompactHeight();
  const headerRef = useRef<View>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [frame, setFrame] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });

  useEffect(() => haptics.play('longPress'), [haptics]);
  useLayoutEffect(() => {
    headerRef.current?.measure((_x, _y, _width, height) => setHeaderHeight(height));
    // An unmounted target reports no values.
    target?.measure((...values: number[]) => {
      const [, , width = 0, height = 0, x = 0, y = 0] = values;
      setFrame({ x, y, width, height });
    });
  }, [target, windowWidth]);

  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.sm,
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
  };
  const bounds = {
    maxWidth: windowWidth - padding.paddingLeft - padding.paddingRight,
    maxHeight: windowHeight - padding.paddingTop - padding.paddingBottom,
  };
  const isStart = alignment === 'start';
  const sideOffset = isStart
    ? frame.x - padding.paddingLeft
    : windowWidth - frame.x - frame.width - padding.paddingRight;
  const topOffset = frame.y + (preview ? -headerHeight : frame.height) - padding.paddingTop;
  const rowStyle = isStart ? styles.startRow : styles.endRow;
  const columnStyle = isStart ? styles.startColumn : styles.endColumn;
  const side = isStart ? 'left' : 'right';

  return (
    <>
      <Entrance effect="fade" style={StyleSheet.absoluteFill}>
        <Scrim onPress={onClose} />
      </Entrance>
      <Entrance effect="fade" pointerEvents="box-none" style={[styles.window, rowStyle, padding]}>
        <View style={[styles.spacer, { width: Math.max(sideOffset, 0) }]} />
        <View style={styles.column}>
          <View testID="menu-offset" style={[styles.spacer, { height: Math.max(topOffset, 0) }]} />
          <View
            style={[
              styles.menu,
              bounds,
              isCompactHeight ? [rowStyle, styles.startColumn] : columnStyle,
            ]}
          >
            <View style={[styles.subject, bounds, columnStyle, { minHeight: headerHeight }]}>
              {header && (
                <View ref={headerRef} collapsable={false} style={styles.header}>
                  <Entrance effect="pop" style={{ transformOrigin: `${side} bottom` }}>
                    {header(onClose)}
                  </Entrance>
                </View>
              )}
              {!!preview && (
                <View
                  style={[styles.preview, { maxHeight: windowHeight * MAX_PREVIEW_HEIGHT_RATIO }]}
                >
                  {preview}
                </View>
              )}
            </View>
            <Entrance
              effect="pop"
              style={[styles.card, bounds, { transformOrigin: `${side} top` }]}
            >
              <ScrollView alwaysBounceVertical={false}>
                {actions.map((action, index) => (
                  <MenuItem
                    key={action.label}
                    {...action}
                    hasSeparator={index > 0}
                    onPress={() => onSelect(action)}
                  />
                ))}
              </ScrollView>
            </Entrance>
          </View>
        </View>
      </Entrance>
    </>
  );
}

const useStyles = createStyles(
  ({ borderWidths, colors, fontScale, isDark, opacities, radii, spacing }) => ({
    window: { flex: 1 },
    spacer: { flexShrink: 1, pointerEvents: 'none' },
    column: { pointerEvents: 'box-none' },
    menu: { gap: spacing.sm, pointerEvents: 'box-none' },
    startRow: { flexDirection: 'row' },
    endRow: { flexDirection: 'row-reverse' },
    startColumn: { alignItems: 'flex-start' },
    endColumn: { alignItems: 'flex-end' },
    subject: { flexShrink: 1, pointerEvents: 'box-none' },
    header: { maxWidth: '100%', paddingBottom: spacing.sm },
    preview: {
      flexShrink: 1,
      maxWidth: '100%',
      overflow: 'hidden',
      borderRadius: radii.bubble,
      pointerEvents: 'none',
    },
    card: {
      flexShrink: 1,
      width: MENU_WIDTH * Math.max(fontScale, 1),
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: isDark ? colors.field : colors.surface,
    },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    itemTexts: { flex: 1 },
    separator: { borderTopWidth: borderWidths.thin, borderColor: colors.border },
    disabled: { opacity: opacities.disabled },
  }),
);
