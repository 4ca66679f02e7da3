import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { InlineError } from '../../../components/common/InlineError';
import { Spinner } from '../../../components/common/Spinner';
import { PausedSearchStatus } from '../../../components/search/PausedSearchStatus';
import { StatusLine } from '../../../components/search/StatusLine';
import type { MessageSearch } from '../../../hooks/search/useMessageSearch';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatDate } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import { useStyles } from './styles';

/** Shows the progress of the search below the results. */
export function SearchStatus({ search }: { search: MessageSearch }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { status, scannedUntil, error, resumeSearch } = search;
  const count = search.matches.length;

  if (status === 'idle')
    return <EmptyState icon="search" title={t('search.prompt')} message={t('search.promptHint')} />;
  if (status === 'searching') {
    return (
      <StatusLine text={t('search.searching')}>
        <Spinner />
      </StatusLine>
    );
  }
  if (error) return <InlineError error={error} onRetry={resumeSearch} style={styles.error} />;
  if (scannedUntil !== null && !isOnline) {
    const extent = t('search.searchedSavedBackTo', { date: formatDate(scannedUntil) });
    return count > 0 ? (
      <StatusLine text={extent} />
    ) : (
      <EmptyState icon="search" title={t('search.noSavedMatches')} message={extent} />
    );
  }
  if (scannedUntil !== null) {
    return (
      <PausedSearchStatus
        sourceKind="messages"
        scannedUntil={scannedUntil}
        hasMatches={count > 0}
        onResume={resumeSearch}
      />
    );
  }
  if (count > 0)
    return (
      <StatusLine text={t('search.matchCount', { count, formattedCount: formatCount(count) })} />
    );
  return (
    <EmptyState icon="search" title={t('search.noMatches')} message={t('search.noMatchesHint')} />
  );
}
