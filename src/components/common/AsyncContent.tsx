import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../theme';
import { InlineError } from './InlineError';
import { Skeleton } from './Skeleton';
import { Spinner } from './Spinner';

interface AsyncContentProps<TValue> {
  result: {
    value: TValue;
    isLoading: boolean;
    isStale?: boolean;
    error?: unknown;
    retry?: () => unknown;
  };
  skeleton?: ReactNode;
  /** Shown for a null or undefined value, and where `isEmpty` returns true. */
  empty?: ReactNode;
  /** Defaults to matching an empty array. */
  isEmpty?: (value: NonNullable<TValue>) => boolean;
  /** True inside a scroll view, where the content takes its own height. */
  isInline?: boolean;
  children: (value: NonNullable<TValue>) => ReactNode;
}

function isEmptyArray(value: unknown): boolean {
  return Array.isArray(value) && value.length === 0;
}

/** Renders the loading, error, cached, empty and loaded states of `result`. */
export function AsyncContent<TValue>({
  result: { value, isLoading, isStale, error, retry },
  skeleton = <Skeleton />,
  empty,
  isEmpty = isEmptyArray,
  isInline,
  children,
}: AsyncContentProps<TValue>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  function renderContent(): ReactNode {
    if (value !== null && value !== undefined && !isEmpty(value)) return children(value);
    if (error) return null;
    if (!isLoading) return empty;
    return isOnline ? skeleton : <InlineError error={{ code: 'offline' }} style={styles.error} />;
  }

  return (
    <View style={!isInline && styles.fill}>
      <InlineError error={error} onRetry={retry} style={styles.error} />
      {renderContent()}
      {isStale && isOnline && !isLoading && !error && (
        <Spinner label={t('common.updating')} style={styles.staleSpinner} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  fill: { flex: 1 },
  error: { margin: spacing.md },
  staleSpinner: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
}));
