import type { ReactElement } from 'react';
import { createStyles } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { SelectionMark } from './SelectionMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  isInvalid?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, isInvalid, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <SelectionMark
        shape="square"
        isChecked={isChecked}
        color={isInvalid ? 'danger' : 'primaryText'}
      />
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));
