import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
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
  /** A compact button at the end. With large text it is below the row. */
  button?: ButtonProps;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Reduces the vertical padding. */
  isDense?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  button,
  hasChevron,
  isSelected,
  isDestructive,
  isDense,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const color = isDestructive ? 'danger' : 'text';
  const contentStyle = [
    styles.content,
    isDense && styles.dense,
    !!(action || button) && styles.beforeAction,
    button && isLargeText && styles.stackedContent,
    pressableProps.disabled && styles.disabled,
  ];
  const content = (
    <>
      {icon && !isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
      )}
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <AppText
            weight={leading ? 'semibold' : 'regular'}
            color={color}
            numberOfLines={leading ? 1 : undefined}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <AppText variant="small" color="textSecondary">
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
    <View
      style={[
        styles.row,
        button && isLargeText && styles.stackedRow,
        isSelected && styles.selected,
        style,
      ]}
    >
      {pressableProps.onPress ? (
        <AppPressable
          feedback="highlight"
          aria-current={isSelected}
          accessibilityState={{ selected: isSelected }}
          {...pressableProps}
          style={contentStyle}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
      {button && (
        <Button
          variant="secondary"
          isCompact
          {...button}
          style={button.variant === 'text' ? styles.textButton : styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ avatarSizes, colors, opacities, sizes, spacing }) => ({
  row: { flexDirection: 'row' },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  stackedContent: { minWidth: '100%' },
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
  dense: { paddingVertical: spacing.xxs },
  beforeAction: { paddingRight: spacing.xs },
  disabled: { opacity: opacities.disabled },
  icon: { paddingHorizontal: spacing.xs },
  // Centred beside one or two lines, and at the top beside more.
  leading: { alignSelf: 'stretch', justifyContent: 'center', maxHeight: avatarSizes.md },
  button: { marginLeft: spacing.xs, marginRight: spacing.lg },
  textButton: { marginRight: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
}));
