import type { ReactElement } from 'react';
import { createStyles } from '../../theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** False inside a container that is already padded. */
  isPadded?: boolean;
}

export function SectionHeading({ title, isPadded = true }: SectionHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      aria-level={2}
      weight="bold"
      style={isPadded ? styles.padded : styles.inset}
    >
      {title}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  inset: { padding: spacing.xs },
}));
