import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConfirmOptions } from '../../../context/DialogContext';
import { createStyles } from '../../../theme';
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
  return (
    <View style={styles.content}>
      {!!message && <AppText color="textSecondary">{message}</AppText>}
      {content}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onResult(true)}
        style={styles.confirmButton}
      />
      {cancelLabel !== null && (
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => onResult(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  confirmButton: { marginTop: spacing.sm },
}));
