import type { Group } from '@clubroom/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import type { IconAction } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { TopTabs } from '../../../components/common/TopTabs';
import { GroupRow } from '../../../components/groups/GroupRow';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { EmptyGroupList } from './EmptyGroupList';
import { RequestIndicator } from './RequestIndicator';
import { useStyles } from './styles';
import { useGroupList, type GroupListTab } from './useGroupList';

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

  return (
    <Screen
      title={t('groups.list.title')}
      hasLargeTitle
      background="surface"
      primaryAction={isOrganizationAdmin ? createAction : undefined}
    >
      <SearchField label={t('groups.list.search')} value={query} onChangeText={setQuery} />
      <TopTabs
        tabs={TABS.map((key) => ({ key, label: t(`groups.list.tabs.${key}`) }))}
        selectedKey={tab}
        onSelect={selectTab}
      />
      <AsyncContent
        result={groups}
        empty={
          <EmptyGroupList tab={tab} isSearching={query.trim() !== ''} onSelectTab={selectTab} />
        }
      >
        {(data) => (
          <AppList
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={({ item: group }) => (
              <GroupRow
                group={group}
                query={query}
                hasDescription={tab === 'discover' || query !== ''}
                trailing={<RequestIndicator groupId={group.id} />}
              />
            )}
            contentContainerStyle={styles.list}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
