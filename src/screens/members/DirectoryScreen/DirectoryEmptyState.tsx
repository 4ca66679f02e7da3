import { NEW_MEMBER_PERIOD_DAYS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { formatCount } from '../../../utils/formatNumber';
import type { DirectoryFilter } from './useDirectoryListing';

interface DirectoryEmptyStateProps {
  filter: DirectoryFilter;
  matchCountInAll: number;
  onChange: (changes: Partial<DirectoryFilter>) => void;
}

/** Offers to clear the filter that excludes every member. */
export function DirectoryEmptyState({
  filter: { query, badge },
  matchCountInAll: count,
  onChange,
}: DirectoryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowed = query.trim() !== '' || badge !== null;

  if (count > 0) {
    const key = isNarrowed ? 'noNewMatches' : 'noNewMembers';
    const label = isNarrowed
      ? t('directory.showMatchesInAll', { count, formattedCount: formatCount(count) })
      : t('directory.showAll');
    return (
      <EmptyState
        icon={isNarrowed ? 'search' : 'people-outline'}
        title={t(`directory.${key}`)}
        message={t(`directory.${key}Hint`, { dayCount: NEW_MEMBER_PERIOD_DAYS })}
        action={{ label, onPress: () => onChange({ tab: 'all' }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('members.noMatches')}
      message={t(badge ? `directory.badgeFilterHints.${badge}` : 'members.noMatchesHint')}
      action={
        badge
          ? { label: t('directory.removeFilter'), onPress: () => onChange({ badge: null }) }
          : undefined
      }
    />
  );
}
