import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';

interface TopTabsProps<TKey extends string> {
  /** `count` follows the label ("New · 18"). `badgeCount` is an accent badge. */
  tabs: readonly { key: TKey; label: string; count?: number; badgeCount?: number }[];
  selectedKey: TKey;
  onSelect: (key: NoInfer<TKey>) => void;
}

export function TopTabs<TKey extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TopTabsProps<TKey>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);

  // Tabs that overflow scroll until about half of the one before the selected tab is left.
  const selectedIndex = tabs.findIndex(({ key }) => key === selectedKey);
  const scrollOffset = (contentWidth * Math.max(selectedIndex - 0.5, 0)) / tabs.length;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  // Two tabs always fit, and equal widths keep the indicator still while their counts change.
  const equalWidthStyle = tabs.length === 2 && styles.fill;
  // Labels without counts then fit a width of 320 dp. Those with counts scroll anyway.
  const compactStyle = tabs.every(({ count }) => count === undefined) && styles.compactTab;

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={(width) => setContentWidth(width)}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.tabs, equalWidthStyle]}
      >
        {tabs.map(({ key, label, count, badgeCount = 0 }) => (
          <AppPressable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            feedback="highlight"
            onPress={() => onSelect(key)}
            style={[
              styles.tab,
              compactStyle,
              equalWidthStyle,
              key === selectedKey && styles.selectedTab,
            ]}
          >
            <AppText
              variant="small"
              weight="semibold"
              color={key === selectedKey ? 'primaryText' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {count === undefined
                ? label
                : t('common.labelWithCount', { label, formattedCount: formatCount(count) })}
            </AppText>
            <CountBadge count={badgeCount} />
          </AppPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  bar: {
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderBottomWidth: borderWidths.indicator,
    borderColor: colors.transparent,
  },
  compactTab: { paddingHorizontal: spacing.xs + spacing.xxs },
  fill: { flex: 1 },
  selectedTab: { borderColor: colors.primaryText },
}));
