import { createSearchIndex, type ProfileField } from '@clubroom/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { SelectionMark } from '../../../components/common/SelectionMark';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { formatCount } from '../../../utils/formatNumber';
import type { DirectoryFilter, DirectoryTab } from './directoryFilter';
import { isOptionSelected, toggleOption, type FilterOption } from './filterOptions';

/** With more options, the sheet takes the full height and has a search field. */
const MAX_PLAIN_OPTION_COUNT = 10;

interface OptionListProps {
  searchLabel: string;
  options: FilterOption[];
  renderOption: (option: FilterOption, query: string) => ReactElement;
}

function SearchableOptionList({
  searchLabel,
  options,
  renderOption,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const listProps = useSearchListProps<FilterOption>(query);
  const index = useMemo(() => createSearchIndex(options, ({ label }) => label), [options]);
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <AppList
        {...listProps}
        data={index.search(query)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => renderOption(item, query)}
        ListEmptyComponent={<ListRow title={t('directory.filter.noMatches')} />}
      />
    </>
  );
}

interface FieldFilterSheetProps {
  isVisible: boolean;
  field: ProfileField;
  options: FilterOption[];
  filter: DirectoryFilter;
  counts: Record<DirectoryTab, number>;
  onChange: (changes: Partial<DirectoryFilter>) => void;
  onClose: () => void;
}

/** Each choice applies at once, so closing the sheet in any way keeps it. */
export function FieldFilterSheet({
  isVisible,
  field,
  options,
  filter,
  counts,
  onChange,
  onClose,
}: FieldFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const selectedLabels = filter.labelsByFieldId[field.id] ?? [];
  const isSearchable = options.length > MAX_PLAIN_OPTION_COUNT;
  const resultTab = counts[filter.tab] === 0 && counts.all > 0 ? 'all' : filter.tab;
  const count = counts[resultTab];

  function selectLabels(labels: string[]): void {
    onChange({ labelsByFieldId: { ...filter.labelsByFieldId, [field.id]: labels } });
  }

  function showResults(): void {
    onChange({ tab: resultTab });
    onClose();
  }

  function renderOption(option: FilterOption, query: string, key?: string): ReactElement {
    const isChecked = isOptionSelected(selectedLabels, option);
    const isOnlyInAll = option.count === 0 && option.countInAll > 0;
    return (
      <ListRow
        key={key}
        role="checkbox"
        aria-checked={isChecked}
        leading={<SelectionMark shape="square" isChecked={isChecked} />}
        title={
          <AppText>
            <HighlightedText text={option.label} query={query} isFuzzy />
          </AppText>
        }
        trailing={
          <AppText variant="small" color="textSecondary">
            {isOnlyInAll
              ? t('directory.filter.countInAll', { formattedCount: formatCount(option.countInAll) })
              : formatCount(option.count)}
          </AppText>
        }
        onPress={() => selectLabels(toggleOption(selectedLabels, option))}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={field.label}
      layout={isSearchable ? 'fill' : 'scroll'}
      headerAction={{
        label: t('directory.filter.clear'),
        disabled: selectedLabels.length === 0,
        onPress: () => selectLabels([]),
      }}
      footer={
        <Button
          label={t(
            resultTab === filter.tab ? 'directory.filter.show' : 'directory.showMatchesInAll',
            { count, formattedCount: formatCount(count) },
          )}
          onPress={showResults}
        />
      }
    >
      {isSearchable ? (
        <SearchableOptionList
          searchLabel={t('directory.filter.search', { label: field.label })}
          options={options}
          renderOption={renderOption}
        />
      ) : (
        options.map((option) => renderOption(option, '', option.key))
      )}
      {options.length === 0 && <ListRow title={t('directory.filter.noValues')} />}
    </BottomSheet>
  );
}
