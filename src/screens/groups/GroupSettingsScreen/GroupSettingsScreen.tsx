import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TopTabs } from '../../../components/common/TopTabs';
import { AuditLog } from '../../../components/groups/AuditLog';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';
import type { ScreenProps } from '../../../types/navigation';
import { DetailsTab } from './DetailsTab';
import { MembersTab } from './MembersTab';
import { RequestsTab } from './RequestsTab';
import { useStyles } from './styles';

const TABS = ['details', 'members', 'requests', 'activity'] as const;

interface GroupSettingsParams {
  groupId: string;
  tab?: 'details' | 'members' | 'requests' | 'activity';
}

export function GroupSettingsScreen({
  route,
  navigation,
}: ScreenProps<GroupSettingsParams>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { groupId, tab = 'members' } = route.params;
  const requestCount = usePendingRequestCount(groupId);
  const tabs = TABS.map((key) => ({
    key,
    label: t(`groups.settings.tabs.${key}`),
    badgeCount: key === 'requests' ? requestCount : 0,
  }));

  return (
    <GroupAdminScreen groupId={groupId} title={t('groups.settings.title')}>
      {(group) => (
        <>
          <TopTabs
            tabs={tabs}
            selectedKey={tab}
            onSelect={(key) => navigation.setParams({ tab: key })}
          />
          {/* Stays mounted, so that unsaved edits survive a change of tab. */}
          <View style={tab === 'details' ? styles.fill : styles.hidden}>
            <DetailsTab group={group} />
          </View>
          {tab === 'members' && <MembersTab group={group} />}
          {tab === 'requests' && (
            <View style={styles.requests}>
              <RequestsTab group={group} />
            </View>
          )}
          {tab === 'activity' && <AuditLog groupId={groupId} />}
        </>
      )}
    </GroupAdminScreen>
  );
}
