import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusText } from '../../../components/common/StatusText';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { InlineError } from '../../../components/common/InlineError';
import { Spinner } from '../../../components/common/Spinner';
import type { MessageSearch } from '../../../hooks/search/useMessageSearch';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatDate } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import { useStyles } from './styles';

function StatusLine({ text, children }: { text: string; children?: ReactElement }): ReactElement {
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
  if (scannedUntil !== null) {
    const extent = t('search.searchedBackTo', { date: formatDate(scannedUntil) });
    const action: ButtonProps = { label: t('search.searchOlder'), onPress: resumeSearch };
    return count === 0 ? (
      <EmptyState
        icon="time-outline"
        title={t('search.noRecentMatches')}
        message={extent}
        action={action}
      />
    ) : (
      <StatusLine text={extent}>
        <Button {...action} variant="secondary" />
      </StatusLine>
    );
  }
  if (count > 0)
    return (
      <StatusLine text={t('search.matchCount', { count, formattedCount: formatCount(count) })} />
    );
  const key = isOnline ? 'noMatches' : 'noSavedMatches';
  return <EmptyState icon="search" title={t(`search.${key}`)} message={t(`search.${key}Hint`)} />;
}
