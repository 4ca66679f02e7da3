import type { ReactElement } from 'react';
import type { ColorName, IconSize } from '../../theme';
import { Icon } from './Icon';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  circle: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  square: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface SelectionMarkProps {
  shape: keyof typeof ICONS;
  isChecked: boolean;
  color?: ColorName;
  size?: IconSize;
}

/** Decorative: the enclosing control sets `aria-checked`. */
export function SelectionMark({
  shape,
  isChecked,
  color = isChecked ? 'primaryText' : 'borderStrong',
  size,
}: SelectionMarkProps): ReactElement {
  return (
    <Icon name={ICONS[shape][isChecked ? 'checked' : 'unchecked']} color={color} size={size} />
  );
}
