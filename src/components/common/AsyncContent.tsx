import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CoverHeaderContext } from '../../context/CoverHeaderContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { createStyles } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { CoverScrollView } from './coverHeader/CoverScrollView';
import { PinnedView } from './coverHeader/PinnedView';
import { EmptyState } from './EmptyState';
import { InlineError } from './InlineError';
import { Skeleton } from './Skeleton';
import { Spinner } from './Spinner';

const CACHE_READ_TIMEOUT_MS = 1000;
const RESUME_TIMEOUT_MS = 1000;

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

/** Offline, a result may still be loading from the cache, so its failure is shown after a timeout. */
function DelayedFailure({
  skeleton,
  failure,
}: Record<'skeleton' | 'failure', ReactNode>): ReactNode {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), CACHE_READ_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasTimedOut ? failure : skeleton;
}

/** A paused screen is usually current within `RESUME_TIMEOUT_MS` of being shown again. */
function StaleSpinner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useDebouncedValue(useIsScreenVisible(), RESUME_TIMEOUT_MS)) return null;
  return (
    <PinnedView style={styles.staleSpinner}>
      <Spinner label={t('common.updating')} />
    </PinnedView>
  );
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
  const isBelowCover = useContext(CoverHeaderContext) !== null && !isInline;
  const hasContent = value !== null && value !== undefined && !isEmpty(value);

  function renderFailure(cause: unknown, onRetry?: () => unknown): ReactElement {
    if (isInline) return <InlineError error={cause} onRetry={onRetry} style={styles.error} />;
    if (hasContent) {
      return (
        <PinnedView style={styles.errorAboveList}>
          <ScrollView alwaysBounceVertical={false}>
            <InlineError error={cause} onRetry={onRetry} />
          </ScrollView>
        </PinnedView>
      );
    }
    return (
      <EmptyState
        role="alert"
        icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t('common.loadFailed')}
        message={getErrorMessage(cause)}
        action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }

  function renderState(): ReactNode {
    if (error) return renderFailure(error, retry);
    if (!isLoading) return empty;
    if (isOnline) return skeleton;
    return <DelayedFailure skeleton={skeleton} failure={renderFailure({ code: 'offline' })} />;
  }

  function renderContent(): ReactNode {
    if (hasContent) return children(value);
    if (!isBelowCover) return renderState();
    return (
      <CoverScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.state}
      >
        {renderState()}
      </CoverScrollView>
    );
  }

  return (
    <View style={!isInline && styles.fill}>
      {hasContent && !!error && renderFailure(error, retry)}
      {renderContent()}
      {isStale && isOnline && !isLoading && !error && <StaleSpinner />}
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, shadows, spacing }) => ({
  fill: { flex: 1 },
  state: { flexGrow: 1 },
  error: { margin: spacing.md },
  // With large text in landscape, the message could otherwise leave no room for the list.
  errorAboveList: { maxHeight: '50%', margin: spacing.md, marginBottom: 0 },
  staleSpinner: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
}));
