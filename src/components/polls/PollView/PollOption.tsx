import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { AppPressable, type AppPressableProps } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { SelectionMark } from '../../common/SelectionMark';

const BAR_TRANSITION = { transitionProperty: 'width', transitionDuration: 200 } as const;

interface PollOptionProps extends Pick<AppPressableProps, 'disabled' | 'onPress' | 'onLongPress'> {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  isClosed: boolean;
  isLeading: boolean;
  voteCount: number;
  /** Zero hides the result. */
  voterCount: number;
}

export function PollOption({
  label,
  role,
  isChecked,
  isClosed,
  isLeading,
  voteCount,
  voterCount,
  ...pressableProps
}: PollOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const hasResult = voterCount > 0;
  const percent = Math.round((100 * voteCount) / Math.max(voterCount, voteCount, 1));
  const votes = t('polls.voteCount', { count: voteCount, formattedCount: formatCount(voteCount) });

  return (
    <AppPressable
      {...pressableProps}
      role={role}
      aria-checked={isChecked}
      aria-label={hasResult ? t('polls.optionResult', { option: label, votes, percent }) : label}
      style={styles.option}
    >
      <View style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[
            styles.bar,
            (isClosed ? isLeading : isChecked) && styles.emphasizedBar,
            { width: `${percent}%` },
            !isMotionReduced && BAR_TRANSITION,
          ]}
        />
      </View>
      {!isClosed && (
        <SelectionMark
          shape={role === 'radio' ? 'circle' : 'square'}
          isChecked={isChecked}
          size="md"
          color={isChecked ? 'primaryText' : 'textSecondary'}
        />
      )}
      <AppText weight={isClosed && isLeading ? 'semibold' : 'regular'} style={styles.label}>
        {label}
      </AppText>
      {isClosed && isChecked && <Icon name="checkmark-circle" size="md" color="primaryText" />}
      {/* A rounded percentage could hide a narrow win. */}
      {hasResult && (
        <AppText variant="small" weight="bold">
          {isClosed ? votes : t('polls.percent', { percent })}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(
  ({ borderWidths, colors, isLargeText, opacities, radii, spacing }) => ({
    option: {
      flexDirection: 'row',
      flexWrap: isLargeText ? 'wrap' : 'nowrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
      overflow: 'hidden',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    bar: { height: '100%', backgroundColor: colors.field },
    emphasizedBar: { backgroundColor: colors.primaryBorder, opacity: opacities.disabled },
    // With large text, the result wraps below the label.
    label: { flex: 1, minWidth: isLargeText ? '80%' : 0 },
  }),
);
