import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/common/AppPressable';
import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/CountBadge';
import { Icon } from '../components/common/Icon';
import { useUnreadChatCount } from '../hooks/chats/useUnreadChatCount';
import { usePendingRequestCount } from '../hooks/groups/usePendingRequestCount';
import { useAppIconBadge } from '../hooks/push/useAppIconBadge';
import { useIsSplitLayout } from '../hooks/useIsSplitLayout';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme } from '../theme';
import { getTabBarVariant } from './getTabBarVariant';
import { TAB_DEFINITIONS } from './tabDefinitions';

function useTabBadgeCounts(): Record<'ChatsTab' | 'GroupsTab', number> {
  return {
    ChatsTab: useUnreadChatCount(),
    GroupsTab: usePendingRequestCount(),
  };
}

/** The bottom tab bar, or the rail in the split layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const isSplit = useIsSplitLayout();
  const badgeCounts = useTabBadgeCounts();
  useAppIconBadge(badgeCounts.ChatsTab);
  const selectedTab = state.routes[state.index];
  const variant = getTabBarVariant(selectedTab ?? {}, isSplit);
  if (variant === 'hidden') return null;

  const isRail = variant === 'rail';
  const sideInsets = isRail
    ? { paddingTop: insets.top, width: sizes.rail + insets.left }
    : { paddingRight: insets.right };
  return (
    <View
      role="tablist"
      style={[
        styles.container,
        isRail ? styles.rail : styles.bar,
        { ...sideInsets, paddingLeft: insets.left, paddingBottom: insets.bottom },
      ]}
    >
      {TAB_DEFINITIONS.map(({ name, icon, selectedIcon }) => {
        const isSelected = name === selectedTab?.name;
        const color = isSelected ? 'activeTab' : 'textSecondary';
        const hasBadge = name === 'ChatsTab' || name === 'GroupsTab';
        const count = hasBadge ? badgeCounts[name] : 0;
        const label = t(`common.tabs.${name}`);
        return (
          <AppPressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={hasBadge && count > 0 ? t(`common.tabBadges.${name}`, { count }) : label}
            style={[styles.tab, isRail && styles.railTab]}
            onPress={() =>
              isSelected
                ? navigation.emit({
                    type: 'tabPress',
                    target: selectedTab.key,
                    canPreventDefault: true,
                  })
                : navigation.navigate(name)
            }
          >
            <Icon name={isSelected ? selectedIcon : icon} color={color} />
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
            <View style={styles.badgeLayer}>
              <CountBadge count={count} style={styles.badge} />
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, sizes, spacing }) => ({
  container: {
    justifyContent: 'center',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: { flexDirection: 'row', borderTopWidth: borderWidths.thin },
  rail: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRightWidth: borderWidths.thin },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  railTab: { maxHeight: sizes.rail },
  badgeLayer: {
    ...StyleSheet.absoluteFill,
    left: '50%',
    alignItems: 'flex-start',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: { marginLeft: spacing.xs, marginBottom: spacing.xxl },
}));
