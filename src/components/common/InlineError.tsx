import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Notice } from './Notice';

interface InlineErrorProps {
  /** An `AppError` or a mutation's `error`. Null and undefined render nothing. */
  error: unknown;
  onRetry?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function InlineError({ error, onRetry, style }: InlineErrorProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      role="alert"
      tint="red"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
