import { NEW_MEMBER_PERIOD_DAYS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';

interface DirectoryEmptyStateProps {
  /** True if a query or a chip excludes members. */
  isFiltered: boolean;
  /** Defined if All has matches. */
  showAllAction: ButtonProps | undefined;
  /** Defined if a chip is selected. */
  onClearChips: (() => void) | undefined;
}

/** Offers to clear the filter that excludes every member. */
export function DirectoryEmptyState({
  isFiltered,
  showAllAction,
  onClearChips,
}: DirectoryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (showAllAction) {
    const key = isFiltered ? 'noNewMatches' : 'noNewMembers';
    return (
      <EmptyState
        icon={isFiltered ? 'search' : 'people-outline'}
        title={t(`directory.${key}`)}
        message={t(`directory.${key}Hint`, { dayCount: NEW_MEMBER_PERIOD_DAYS })}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('members.noMatches')}
      message={t(onClearChips ? 'directory.noFilterMatchesHint' : 'directory.noMatchesHint')}
      action={onClearChips && { label: t('directory.clearFilters'), onPress: onClearChips }}
    />
  );
}
