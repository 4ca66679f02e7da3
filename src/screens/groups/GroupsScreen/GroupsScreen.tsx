import { isGroupMember, type Group } from '@clubroom/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { CountBadge } from '../../../components/common/CountBadge';
import { EmptyState } from '../../../components/common/EmptyState';
import type { IconAction } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { Tag } from '../../../components/common/Tag';
import { TopTabs } from '../../../components/common/TopTabs';
import { GroupRow } from '../../../components/groups/GroupRow';
import { useJoinOption } from '../../../hooks/groups/useJoinOption';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { useStyles } from './styles';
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

function OwnRequestTag({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const { type } = useJoinOption(group);
  if (type === 'pending') return <Tag label={t('groups.list.pending')} tint="amber" />;
  return type === 'cooldown' ? <Tag label={t('groups.list.declined')} tint="neutral" /> : null;
}

/** Shows the state of the member's own request, or counts those that await them as admin. */
function RequestIndicator({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const count = usePendingRequestCount(group.id);
  const isMember = isGroupMember(useAccount(), group.id);
  return group.visibility === 'request' && !isMember ? (
    <OwnRequestTag group={group} />
  ) : (
    <CountBadge count={count} label={t('groups.list.requestCount', { count })} />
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
                trailing={<RequestIndicator group={group} />}
              />
            )}
            contentContainerStyle={styles.list}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
