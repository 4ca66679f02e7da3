import { isRecentlyWidened, type Group } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { TopTabs } from '../../../components/common/TopTabs';
import { PinnedPosts } from '../../../components/feed/PinnedPosts';
import { PostList } from '../../../components/feed/PostList';
import { GroupCover } from '../../../components/groups/GroupCover';
import { GroupMemberResults } from '../../../components/groups/GroupMemberList';
import { PendingTasksCard } from '../../../components/groups/PendingTasksCard';
import { WriteRestrictionNotice } from '../../../components/moderation/WriteRestrictionNotice';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../types/navigation';
import { AboutTab } from './AboutTab';
import { AppointmentNotice } from './AppointmentNotice';
import { EventsTab } from './EventsTab';
import { FileFilterBar, FilesTab, type FileFilter } from './FilesTab';
import { GroupSummary } from './GroupSummary';
import { NewMemberWelcome } from './GroupWelcome';
import { JoinBar } from './JoinBar';
import { NotificationLevelSheet } from './NotificationLevelSheet';
import { useStyles } from './styles';
import { GROUP_PAGE_TABS, useGroupPage } from './useGroupPage';
import { useRetainedGroup } from './useRetainedGroup';

/** Shows requests and reports to moderators, and to members what has changed for them. */
function GroupNotices({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const restriction = useWriteRestriction(group, 'post');
  const isWidened = isRecentlyWidened(group, useNow());
  return (
    <View style={styles.column}>
      <NewMemberWelcome group={group} style={styles.notice} />
      <PendingTasksCard
        groupId={group.id}
        onOpenRequests={() =>
          navigation.navigate('GroupSettings', { groupId: group.id, tab: 'requests' })
        }
        style={styles.notice}
      />
      <WriteRestrictionNotice restriction={restriction} style={styles.notice} />
      <AppointmentNotice group={group} />
      {isWidened && group.visibility !== 'hidden' && (
        <Notice
          icon="eye-outline"
          tint="amber"
          message={t(`groups.page.widened.${group.visibility}`)}
          style={styles.notice}
        />
      )}
    </View>
  );
}

function GroupPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [isLevelSheetVisible, setIsLevelSheetVisible] = useState(false);
  const {
    isMember,
    hasTabs,
    tab,
    selectTab,
    shortcuts,
    headerActions,
    coverActions,
    primaryAction,
  } = useGroupPage(group, () => setIsLevelSheetVisible(true));
  const [query, setQuery] = useState('');
  const [fileFilter, setFileFilter] = useState<FileFilter>({ kind: 'file', query: '' });
  const tabQuery = {
    posts: null,
    events: null,
    files: fileFilter.query,
    members: query,
    about: null,
  }[tab];
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const pinned = hasTabs && (
    <>
      <TopTabs
        tabs={GROUP_PAGE_TABS.map((key) => ({ key, label: t(`groups.page.tabs.${key}`) }))}
        selectedKey={tab}
        onSelect={selectTab}
      />
      {tab === 'files' && <FileFilterBar filter={fileFilter} onChange={setFileFilter} />}
      {tab === 'members' && (
        <SearchField
          label={t('groups.members.search', { count: group.memberCount })}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </>
  );
  return (
    <Screen
      title={group.name}
      subtitle={t('groups.about.memberCount', { count: group.memberCount })}
      actions={headerActions}
      primaryAction={primaryAction}
      cover={{
        picture: <GroupCover group={group} isFullSize />,
        renderSummary: (isCollapsed) => (
          <GroupSummary group={group} isCollapsed={isCollapsed} {...shortcuts} />
        ),
        collapsedActions: compact([shortcuts.chat, shortcuts.settings]),
        expandedActions: coverActions,
        pinned,
        isCollapseForced: tabQuery !== null && (isKeyboardVisible || tabQuery !== ''),
      }}
      background={tabQuery === null ? 'background' : 'surface'}
      footer={!isMember && <JoinBar group={group} />}
    >
      {tab === 'posts' && (
        <PostList
          groupId={group.id}
          header={
            <>
              {isMember && <GroupNotices group={group} />}
              <PinnedPosts groupId={group.id} />
            </>
          }
        />
      )}
      {tab === 'events' && <EventsTab groupId={group.id} />}
      {tab === 'files' && <FilesTab groupId={group.id} {...fileFilter} />}
      {tab === 'members' && <GroupMemberResults group={group} query={query} />}
      {tab === 'about' && <AboutTab group={group} />}
      <NotificationLevelSheet
        group={group}
        isVisible={isLevelSheetVisible && isMember}
        onClose={() => setIsLevelSheetVisible(false)}
      />
    </Screen>
  );
}

export function GroupScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const group = useRetainedGroup(route.params.groupId);
  if (group.value) return <GroupPage group={group.value} />;
  return (
    <Screen title={t('groups.page.title')}>
      <AsyncContent
        result={group}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('groups.page.unavailableTitle')}
            message={t('groups.page.unavailableMessage')}
            action={{
              label: t('groups.page.browse'),
              onPress: () => navigation.navigate('GroupsTab', { screen: 'Groups' }),
            }}
          />
        }
      >
        {() => null}
      </AsyncContent>
    </Screen>
  );
}
