import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/common/AppPressable';
import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/CountBadge';
import { Icon } from '../components/common/Icon';
import { useUnreadChatCount } from '../hooks/chats/useChatCounts';
import { usePendingRequestCount } from '../hooks/groups/usePendingRequestCount';
import { useAppIconBadge } from '../hooks/push/useAppIconBadge';
import { useIsSplitLayout } from '../hooks/useIsSplitLayout';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme } from '../theme';
import type { TabName } from '../types/navigation';
import { getTabBarVariant } from './getTabBarVariant';
import { TAB_DEFINITIONS, type TabDefinition } from './tabDefinitions';

interface TabButtonProps extends TabDefinition, Pick<BottomTabBarProps, 'navigation'> {
  /** The key of the tab's route, or null if the tab is not selected. */
  selectedKey: string | null;
  count: number;
  isRail: boolean;
}

// Memoized, because the bar renders at every navigation action, including a preload.
const TabButton = memo(function TabButton({
  name,
  icon,
  selectedIcon,
  navigation,
  selectedKey,
  count,
  isRail,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = selectedKey !== null;
  const color = isSelected ? 'activeTab' : 'textSecondary';
  const hasBadge = name === 'ChatsTab' || name === 'GroupsTab';
  const label = t(`common.tabs.${name}`);
  return (
    <AppPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={hasBadge && count > 0 ? t(`common.tabBadges.${name}`, { count }) : label}
      style={[styles.tab, isRail && styles.railTab]}
      onPress={() =>
        isSelected
          ? navigation.emit({ type: 'tabPress', target: selectedKey, canPreventDefault: true })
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
});

/** The bottom tab bar, or the rail in the split layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { sizes } = useTheme();
  const isSplit = useIsSplitLayout();
  const unreadChatCount = useUnreadChatCount();
  const badgeCounts: Partial<Record<TabName, number>> = {
    ChatsTab: unreadChatCount,
    GroupsTab: usePendingRequestCount(),
  };
  useAppIconBadge(unreadChatCount);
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
      {TAB_DEFINITIONS.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          navigation={navigation}
          selectedKey={tab.name === selectedTab?.name ? selectedTab.key : null}
          count={badgeCounts[tab.name] ?? 0}
          isRail={isRail}
        />
      ))}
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
