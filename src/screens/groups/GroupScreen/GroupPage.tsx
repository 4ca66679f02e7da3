import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { TopTabs } from '../../../components/common/TopTabs';
import { PostList } from '../../../components/feed/PostList';
import { GroupMemberList } from '../../../components/groups/GroupMemberList';
import { formatGroupSummary } from '../../../utils/groups/formatGroupSummary';
import { AboutTab } from './AboutTab';
import { GroupNotices } from './GroupNotices';
import { JoinBar } from './JoinBar';
import { GROUP_PAGE_TABS, useGroupPage } from './useGroupPage';

export function GroupPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { isMember, hasTabs, tab, selectTab, headerActions, primaryAction } = useGroupPage(group);
  return (
    <Screen
      title={group.name}
      subtitle={formatGroupSummary(group)}
      actions={headerActions}
      primaryAction={primaryAction}
      background={tab === 'members' ? 'surface' : 'background'}
      footer={!isMember && <JoinBar group={group} />}
    >
      {hasTabs && (
        <TopTabs
          tabs={GROUP_PAGE_TABS.map((key) => ({ key, label: t(`groups.page.tabs.${key}`) }))}
          selectedKey={tab}
          onSelect={selectTab}
        />
      )}
      {tab === 'posts' && (
        <PostList groupId={group.id} header={isMember && <GroupNotices group={group} />} />
      )}
      {tab === 'members' && <GroupMemberList group={group} />}
      {tab === 'about' && <AboutTab group={group} isMember={isMember} />}
    </Screen>
  );
}
