import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import type { ChatFilter } from '../../../types/Chat';
import { useStyles } from './styles';

const FILTERS: ChatFilter[] = ['all', 'unread', 'direct', 'groups'];

interface ChatFiltersProps {
  selectedFilter: ChatFilter;
  onSelect: (filter: ChatFilter) => void;
}

export function ChatFilters({ selectedFilter, onSelect }: ChatFiltersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ChipGroup
      label={t('chats.filters.label')}
      options={FILTERS}
      getOptionLabel={(filter) => t(`chats.filters.${filter}`)}
      value={selectedFilter}
      onChange={onSelect}
      style={styles.filters}
    />
  );
}
