import { DEFAULT_PROFILE_FIELDS, HOUR_MS, type ProfileField } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { TopTabs } from '../../../components/common/TopTabs';
import { useDirectoryStatus } from '../../../hooks/members/useDirectoryStatus';
import { useFieldIndex } from '../../../hooks/members/useFieldIndex';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useNow } from '../../../hooks/useNow';
import { i18n } from '../../../i18n';
import type { ScreenProps } from '../../../types/navigation';
import { formatCount } from '../../../utils/formatNumber';
import { DirectoryEmptyState } from './DirectoryEmptyState';
import {
  DIRECTORY_TABS,
  INITIAL_FILTER,
  listFilteredFields,
  type DirectoryFilter,
} from './directoryFilter';
import { DirectoryFilterBar } from './DirectoryFilterBar';
import type { DirectoryItem } from './directoryItems';
import { DirectoryList } from './DirectoryList';
import { FieldFilterSheet } from './FieldFilterSheet';
import { listFilterOptions, type FilterOption } from './filterOptions';
import { useStyles } from './styles';
import { useDirectoryActions } from './useDirectoryActions';
import { useDirectoryListing } from './useDirectoryListing';

/** Lists everyone who has the label `value` in the field `fieldId`. */
type DirectoryParams = { fieldId: string; value: string } | undefined;

interface FieldSheetState {
  isVisible: boolean;
  field: ProfileField;
  /** Fixed when the sheet opens, so that a selection moves no option. */
  options: FilterOption[];
}

function createFilter(params: DirectoryParams): DirectoryFilter {
  return params?.fieldId === undefined
    ? INITIAL_FILTER
    : { ...INITIAL_FILTER, tab: 'all', labelsByFieldId: { [params.fieldId]: [params.value] } };
}

function getSearchPlaceholder(fields: ProfileField[]): string {
  if (fields.length === 0) return i18n.t('members.searchLabel');
  const hasDefaultFields = DEFAULT_PROFILE_FIELDS.every(({ id }) =>
    fields.some((field) => field.id === id),
  );
  return i18n.t(`directory.searchPlaceholders.${hasDefaultFields ? 'default' : 'custom'}`);
}

export function DirectoryScreen({ route: { params } }: ScreenProps<DirectoryParams>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow(HOUR_MS);
  const [filter, setFilter] = useState(() => createFilter(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.fieldId !== undefined) setFilter(createFilter(params));
  }
  const [sheet, setSheet] = useState<FieldSheetState | null>(null);
  const nameStatus = useDirectoryStatus();
  const { index, hasValues, ...fieldStatus } = useFieldIndex();
  const { fields } = index;
  const { listing, counts, queryMatches } = useDirectoryListing(index, filter, nowMs);
  const listProps = useSearchListProps<DirectoryItem>(filter);
  const actions = useDirectoryActions(filter, changeFilter);

  // Names show without the values, unless the list is filtered by one.
  const status =
    !hasValues && Object.keys(filter.labelsByFieldId).length > 0
      ? { ...fieldStatus, value: undefined }
      : { ...nameStatus, isStale: nameStatus.isStale || fieldStatus.isLoading };
  const hasSelectedChip = filter.badge !== null || listFilteredFields(fields, filter).length > 0;
  const isFiltered = hasSelectedChip || filter.query.trim() !== '';

  function changeFilter(changes: Partial<DirectoryFilter>): void {
    // FlashList caches positions by index, so they would reflect the previous listing's headings
    // until a new width recomputes them and moves the rows. Search results have no headings.
    if (!changes.query) listProps.ref.current?.clearLayoutCacheOnUpdate();
    setFilter((current) => ({ ...current, ...changes }));
  }

  function openFieldSheet(field: ProfileField): void {
    Keyboard.dismiss();
    const options = listFilterOptions(queryMatches, fields, filter, { fieldId: field.id, nowMs });
    setSheet({ isVisible: true, field, options });
  }

  const clearChips = (): void => changeFilter({ badge: null, labelsByFieldId: {} });
  const hasMoreInAll = counts.all > counts[filter.tab];
  const showAllAction = {
    label: isFiltered
      ? t('directory.showMatchesInAll', {
          count: counts.all,
          formattedCount: formatCount(counts.all),
        })
      : t('directory.showAll'),
    onPress: () => changeFilter({ tab: 'all' }),
  };

  const header = (
    <>
      <DirectoryFilterBar
        fields={hasValues ? fields : []}
        filter={filter}
        onChange={changeFilter}
        onOpenField={openFieldSheet}
      />
      {fieldStatus.error && !nameStatus.error && (
        <View style={styles.fieldError}>
          {fieldStatus.error.code === 'offline' ? (
            <Notice icon="cloud-offline-outline" message={t('directory.namesOnly')} />
          ) : (
            <InlineError error={fieldStatus.error} onRetry={fieldStatus.retry} />
          )}
        </View>
      )}
    </>
  );

  return (
    <Screen
      title={t('directory.title')}
      background={filter.tab === 'new' ? 'background' : 'surface'}
      actions={actions}
    >
      <View style={styles.searchBar}>
        <SearchField
          label={t('members.searchLabel')}
          placeholder={getSearchPlaceholder(fields)}
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
      </View>
      <TopTabs
        tabs={DIRECTORY_TABS.map((key) => ({
          key,
          label: t(`directory.tabs.${key}`),
          count: status.value && counts[key],
        }))}
        selectedKey={filter.tab}
        onSelect={(tab) => changeFilter({ tab })}
      />
      <AsyncContent result={status}>
        {() => (
          <DirectoryList
            listProps={listProps}
            listing={listing}
            fields={fields}
            filter={filter}
            nowMs={nowMs}
            header={header}
            footer={
              hasMoreInAll && counts.new > 0 ? (
                <Button variant="text" {...showAllAction} style={styles.footer} />
              ) : null
            }
            empty={
              <DirectoryEmptyState
                isFiltered={isFiltered}
                showAllAction={hasMoreInAll ? showAllAction : undefined}
                onClearChips={hasSelectedChip ? clearChips : undefined}
              />
            }
          />
        )}
      </AsyncContent>
      {sheet && fields.some(({ id }) => id === sheet.field.id) && (
        <FieldFilterSheet
          {...sheet}
          filter={filter}
          counts={counts}
          onChange={changeFilter}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </Screen>
  );
}
