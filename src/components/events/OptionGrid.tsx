import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/scales';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

interface OptionGridProps {
  label: string;
  options: number[];
  value: number;
  columnCount: number;
  formatOption: (option: number) => string;
  onChange: (option: number) => void;
}

/** A single choice among years, hours or minutes. */
export function OptionGrid({
  label,
  options,
  value,
  columnCount,
  formatOption,
  onChange,
}: OptionGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <AppPressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <View style={[styles.option, option === value && styles.selected]}>
            <AppText
              variant="small"
              weight="semibold"
              color={option === value ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              isCentered
            >
              {formatOption(option)}
            </AppText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, padding: spacing.xxs },
  option: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.primary },
}));
