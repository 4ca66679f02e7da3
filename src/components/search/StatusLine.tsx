import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { StatusText } from '../common/StatusText';

export function StatusLine({ text, children }: PropsWithChildren<{ text: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <StatusText variant="small" color="textSecondary" isCentered>
        {text}
      </StatusText>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
}));
