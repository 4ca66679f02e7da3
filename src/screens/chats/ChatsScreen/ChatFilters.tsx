import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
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
    <View role="radiogroup" aria-label={t('chats.filters.label')} style={styles.filters}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`chats.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}
