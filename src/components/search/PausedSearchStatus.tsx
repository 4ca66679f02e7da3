import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/formatDate';
import { Button, type ButtonProps } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StatusLine } from './StatusLine';

interface PausedSearchStatusProps {
  sourceKind: 'messages' | 'posts' | 'all';
  /** The creation time of the oldest source that was searched. */
  scannedUntil: number;
  hasMatches: boolean;
  onResume: () => void;
}

/** Says how far back a search has read, and offers to continue it. */
export function PausedSearchStatus({
  sourceKind,
  scannedUntil,
  hasMatches,
  onResume,
}: PausedSearchStatusProps): ReactElement {
  const { t } = useTranslation();
  const extent = t('search.searchedBackTo', { date: formatDate(scannedUntil) });
  const action: ButtonProps = { label: t(`search.searchOlder.${sourceKind}`), onPress: onResume };
  return hasMatches ? (
    <StatusLine text={extent}>
      <Button {...action} variant="secondary" />
    </StatusLine>
  ) : (
    <EmptyState
      icon="time-outline"
      title={t(`search.noRecentMatches.${sourceKind}`)}
      message={extent}
      action={action}
    />
  );
}
