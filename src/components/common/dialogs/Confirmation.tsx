import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConfirmOptions } from '../../../context/DialogContext';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { createStyles, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface ConfirmationProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function Confirmation({
  message,
  content,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  // Below `content`, the buttons would be outside a window of compact height.
  const hasColumns = useIsCompactHeight() && !isLargeText && !!content;
  return (
    <View style={[styles.container, hasColumns && styles.columns]}>
      <View style={[styles.stack, hasColumns && styles.contentColumn]}>
        {!!message && <AppText color="textSecondary">{message}</AppText>}
        {content}
      </View>
      <View style={[styles.stack, hasColumns && styles.buttonColumn]}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onResult(true)}
        />
        {cancelLabel !== null && (
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onResult(false)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  contentColumn: { flex: 5 },
  buttonColumn: { flex: 3 },
}));
