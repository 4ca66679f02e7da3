import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import type { GroupListTab } from './useGroupList';

interface EmptyGroupListProps {
  tab: GroupListTab;
  isSearching: boolean;
  onSelectTab: (tab: GroupListTab) => void;
}

export function EmptyGroupList({
  tab,
  isSearching,
  onSelectTab,
}: EmptyGroupListProps): ReactElement {
  const { t } = useTranslation();
  const otherTab = tab === 'mine' ? 'discover' : 'mine';
  const state = isSearching ? 'search' : tab;
  return (
    <EmptyState
      icon={isSearching ? 'search' : 'people-outline'}
      title={t(`groups.list.empty.${state}.title`)}
      message={t(`groups.list.empty.${state}.message`)}
      action={{
        label: t(`groups.list.${isSearching ? 'searchTab' : 'openTab'}.${otherTab}`),
        variant: state === 'mine' ? 'primary' : 'secondary',
        onPress: () => onSelectTab(otherTab),
      }}
    />
  );
}
