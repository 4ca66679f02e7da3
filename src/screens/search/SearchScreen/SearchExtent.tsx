import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { InlineError } from '../../../components/common/InlineError';
import { Spinner } from '../../../components/common/Spinner';
import { PausedSearchStatus } from '../../../components/search/PausedSearchStatus';
import { StatusLine } from '../../../components/search/StatusLine';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { SearchProgress } from './searchSources';
import { useStyles } from './styles';

interface SearchExtentProps {
  sources: SearchProgress[];
  hasMatches: boolean;
}

/** Says how far back all of `sources` have been searched. */
export function SearchExtent({ sources, hasMatches }: SearchExtentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const error = sources.find((source) => source.error)?.error;
  const unfinishedSources = sources.filter(({ scannedUntil }) => scannedUntil);

  if (isOnline && error) {
    const retryAll = (): void => sources.forEach(({ retry }) => retry());
    return <InlineError error={error} onRetry={retryAll} style={styles.error} />;
  }
  if (
    isOnline &&
    sources.some((source) =>
      [source.isLoading, source.isScanning, source.isLoadingOlder].includes(true),
    )
  ) {
    return (
      <StatusLine text={t('search.searching')}>
        <Spinner />
      </StatusLine>
    );
  }
  if (isOnline && unfinishedSources.length > 0) {
    return (
      <PausedSearchStatus
        sourceKind="all"
        scannedUntil={Math.max(...unfinishedSources.map(({ scannedUntil }) => scannedUntil ?? 0))}
        hasMatches={hasMatches}
        onResume={() => unfinishedSources.forEach(({ resumeSearch }) => resumeSearch?.())}
      />
    );
  }
  const extent = t(isOnline ? 'search.all.searchedEverything' : 'search.all.searchedSaved');
  return hasMatches ? (
    <StatusLine text={extent} />
  ) : (
    <EmptyState icon="search" title={t('search.all.noMatches')} message={extent} />
  );
}
