import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { PickerButton } from './PickerButton';

interface PickerFieldProps extends ComponentProps<typeof PickerButton> {
  /** The sheet that the button opens, and any hint. */
  children?: ReactNode;
}

/** A `PickerButton` under its label. */
export function PickerField({ children, ...buttonProps }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {buttonProps.label}
      </AppText>
      <PickerButton {...buttonProps} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { gap: spacing.sm } }));
