import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from './Chip';

interface ChipGroupProps<TOption> {
  label: string;
  options: readonly TOption[];
  getOptionLabel: (option: TOption) => string;
  value: TOption;
  onChange: (option: TOption) => void;
  style: StyleProp<ViewStyle>;
}

/** Chips of which exactly one is selected. */
export function ChipGroup<TOption extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  style,
}: ChipGroupProps<TOption>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
