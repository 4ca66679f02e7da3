import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';

/** Positions a card in a list of posts. */
export function FeedCell({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().cell}>{children}</View>;
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  cell: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
}));
