import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';

/** The chips' touch targets provide the gap between the lines. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
