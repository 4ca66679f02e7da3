import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';
import { Chip } from './Chip';

interface ChipGroupProps<TOption> {
  label: string;
  options: readonly TOption[];
  getOptionLabel: (option: TOption) => string;
  value: TOption;
  onChange: (option: TOption) => void;
  /** Replaces the default, a wrapping row. */
  style?: StyleProp<ViewStyle>;
}

/** Chips of which exactly one is selected. */
export function ChipGroup<TOption extends string | number | null>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  style,
}: ChipGroupProps<TOption>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={style ?? styles.row}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

/** The chips' touch targets provide the gap between the lines. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
