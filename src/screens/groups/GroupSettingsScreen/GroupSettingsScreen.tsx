import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TopTabs } from '../../../components/common/TopTabs';
import { AuditLog } from '../../../components/groups/AuditLog';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';
import type { ScreenProps } from '../../../types/navigation';
import { MembersTab } from './MembersTab';
import { OverviewTab } from './OverviewTab';
import { RequestsTab } from './RequestsTab';
import { useStyles } from './styles';

const TABS = ['overview', 'members', 'requests', 'activity'] as const;

interface GroupSettingsParams {
  groupId: string;
  tab?: (typeof TABS)[number];
}

export function GroupSettingsScreen({
  route,
  navigation,
}: ScreenProps<GroupSettingsParams>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { groupId, tab = 'overview' } = route.params;
  const requestCount = usePendingRequestCount(groupId);
  const tabs = TABS.map((key) => ({
    key,
    label: t(`groups.settings.tabs.${key}`),
    badgeCount: key === 'requests' ? requestCount : 0,
  }));

  return (
    <GroupAdminScreen groupId={groupId} requiredRole="moderator" title={t('groups.settings.title')}>
      {(group) => (
        <>
          <TopTabs
            tabs={tabs}
            selectedKey={tab}
            onSelect={(key) => navigation.setParams({ tab: key })}
          />
          {tab === 'overview' && (
            <View style={styles.cards}>
              <OverviewTab group={group} />
            </View>
          )}
          {tab === 'members' && <MembersTab group={group} />}
          {tab === 'requests' && (
            <View style={styles.cards}>
              <View style={styles.column}>
                <RequestsTab group={group} />
              </View>
            </View>
          )}
          {tab === 'activity' && <AuditLog groupId={groupId} />}
        </>
      )}
    </GroupAdminScreen>
  );
}
