import { HOUR_MS } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { TopTabs } from '../../../components/common/TopTabs';
import { useDirectoryStatus } from '../../../hooks/members/useDirectoryStatus';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useNow } from '../../../hooks/useNow';
import { BadgeFilterChips } from './BadgeFilterChips';
import { DirectoryEmptyState } from './DirectoryEmptyState';
import type { DirectoryItem } from './directoryItems';
import { DirectoryList } from './DirectoryList';
import { DIRECTORY_TABS, useDirectoryListing, type DirectoryFilter } from './useDirectoryListing';

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(HOUR_MS);
  const [filter, setFilter] = useState<DirectoryFilter>({ query: '', tab: 'new', badge: null });
  const { listing, counts } = useDirectoryListing(filter, nowMs);
  const status = useDirectoryStatus();
  const listProps = useSearchListProps<DirectoryItem>(filter);

  function changeFilter(changes: Partial<DirectoryFilter>): void {
    // FlashList caches positions by index, so they would reflect the previous listing's headings
    // until a new width recomputes them and moves the rows. Search results have no headings.
    if (!changes.query) listProps.ref.current?.clearLayoutCacheOnUpdate();
    setFilter((current) => ({ ...current, ...changes }));
  }

  return (
    <Screen title={t('directory.title')} background="surface">
      <SearchField
        label={t('members.searchLabel')}
        value={filter.query}
        onChangeText={(query) => changeFilter({ query })}
      />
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
            filter={filter}
            nowMs={nowMs}
            header={
              <BadgeFilterChips
                value={filter.badge}
                onChange={(badge) => changeFilter({ badge })}
              />
            }
            empty={
              <DirectoryEmptyState
                filter={filter}
                matchCountInAll={counts.all}
                onChange={changeFilter}
              />
            }
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
