import type { Group } from '@clubroom/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import type { IconAction } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { Skeleton } from '../../../components/common/Skeleton';
import { TopTabs } from '../../../components/common/TopTabs';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { GroupCard } from './GroupCard';
import { useStyles } from './styles';
import { SuggestedGroups } from './SuggestedGroups';
import { useGroupList, type GroupListTab } from './useGroupList';

interface EmptyGroupListProps {
  tab: GroupListTab;
  isSearching: boolean;
  onSelectTab: (tab: GroupListTab) => void;
}

function EmptyGroupList({ tab, isSearching, onSelectTab }: EmptyGroupListProps): ReactElement {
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

const TABS: GroupListTab[] = ['mine', 'discover'];

export function GroupsScreen({
  route,
  navigation: { setParams },
}: ScreenProps<{ tab?: 'mine' | 'discover' } | undefined>): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOrganizationAdmin } = useAccount();
  const [query, setQuery] = useState('');
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const tab = route.params?.tab ?? 'mine';
  const selectTab = (nextTab: GroupListTab): void => setParams({ tab: nextTab });
  const groups = useGroupList(tab, query);
  const listProps = useSearchListProps<Group>(`${tab}/${query}`);
  useScrollToTop(listProps.ref);
  const createAction: IconAction = {
    icon: 'add',
    label: t('groups.create.title'),
    requiresConnection: true,
    onPress: () => navigation.navigate('CreateGroup'),
  };
  const isSearching = query.trim() !== '';
  const hasSearchField = tab === 'discover' || isSearchRequested || query !== '';
  const searchAction: IconAction = {
    icon: 'search',
    label: t('groups.list.search'),
    onPress: () => setIsSearchRequested(true),
  };
  const suggestions =
    tab === 'mine' && !isSearching ? (
      <SuggestedGroups onSeeAll={() => selectTab('discover')} />
    ) : null;

  return (
    <Screen
      title={t('groups.list.title')}
      hasLargeTitle
      actions={hasSearchField ? [] : [searchAction]}
      primaryAction={isOrganizationAdmin ? createAction : undefined}
    >
      <TopTabs
        tabs={TABS.map((key) => ({ key, label: t(`groups.list.tabs.${key}`) }))}
        selectedKey={tab}
        onSelect={selectTab}
      />
      {hasSearchField && (
        <SearchField
          label={t('groups.list.search')}
          autoFocus={isSearchRequested}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <AsyncContent
        result={groups}
        skeleton={<Skeleton variant="tiles" />}
        empty={
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
            <EmptyGroupList tab={tab} isSearching={isSearching} onSelectTab={selectTab} />
            {suggestions}
          </ScrollView>
        }
      >
        {(data) => (
          <AppList
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={({ item: group }) => <GroupCard group={group} query={query} />}
            onEndReached={groups.loadMore}
            ListFooterComponent={suggestions}
            contentContainerStyle={styles.list}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
