import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps extends Omit<AppPressableProps, 'children'> {
  /** A string is semibold on one line beside `leading`, and regular and wrapping otherwise. */
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** An avatar. */
  leading?: ReactNode;
  /** Static content at the end, such as a count or a tag. */
  trailing?: ReactNode;
  /** A control at the end. It lies outside the row's own target, so screen readers reach it. */
  action?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  hasChevron,
  isSelected,
  isDestructive,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  const numberOfLines = leading ? 1 : undefined;
  const contentStyle = [
    styles.content,
    !!action && styles.beforeAction,
    pressableProps.disabled && styles.disabled,
  ];
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <AppText
            weight={leading ? 'semibold' : 'regular'}
            color={color}
            numberOfLines={numberOfLines}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <AppText variant="small" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size="md" color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {pressableProps.onPress ? (
        <AppPressable
          feedback="highlight"
          aria-current={isSelected}
          {...pressableProps}
          style={contentStyle}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, sizes, spacing }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.primarySoft },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeAction: { paddingRight: spacing.xs },
  disabled: { opacity: opacities.disabled },
  icon: { paddingHorizontal: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
}));
