import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { AppText } from './AppText';

export function HeadingBlock({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="headline">
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { gap: spacing.xxs } }));
