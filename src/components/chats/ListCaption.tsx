import type { ReactElement } from 'react';
import { createStyles } from '../../theme';
import { AppText } from '../common/AppText';

/** A band above a list that explains what being on that list means. */
export function ListCaption({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="small" color="textSecondary" style={styles.caption}>
      {text}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  caption: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
