import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme';
import { AlertText } from '../common/AlertText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

interface MediaFailureProps {
  message: string;
  onRetry: () => unknown;
}

/** Covers a viewer or the camera with an error and Retry. */
export function MediaFailure({ message, onRetry }: MediaFailureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Icon name="alert-circle-outline" size="xxl" color="onMedia" />
      <AlertText color="onMedia" isCentered style={styles.message}>
        {message}
      </AlertText>
      <Button label={t('common.retry')} variant="header" onPress={onRetry} />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  message: { maxWidth: sizes.promptMaxWidth },
}));
