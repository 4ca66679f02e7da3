import { isGroupAdmin, isGroupArchived, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../../components/common/CardSection';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { PendingTasksCard } from '../../../components/groups/PendingTasksCard';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { AdmissionSettingsRow, InvitationsRow } from './AdmissionRows';
import { ArchiveCard } from './ArchiveCard';
import { LeadersRow } from './LeadersRow';
import { StatisticsCard } from './StatisticsCard';

export function OverviewTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groupId = group.id;
  const isAdmin = isGroupAdmin(useAccount(), groupId);
  const isArchived = isGroupArchived(group);
  return (
    <FormScrollView>
      {isAdmin && isArchived && <ArchiveCard group={group} />}
      <PendingTasksCard
        groupId={groupId}
        onOpenRequests={() => navigation.setParams({ tab: 'requests' })}
        hasEmptyState
      />
      <StatisticsCard group={group} />
      {isAdmin && !isArchived && (
        <CardSection title={t('groups.overview.settings')} isPadded={false}>
          <NavigationRow
            icon="image-outline"
            title={t('groups.settings.details.title')}
            subtitle={t(`groups.visibility.${group.visibility}.label`)}
            onPress={() => navigation.navigate('GroupDetails', { groupId })}
          />
          <AdmissionSettingsRow group={group} />
          <NavigationRow
            icon="megaphone-outline"
            title={t('moderation.writePolicy.title')}
            subtitle={t('moderation.writePolicy.summary', {
              posts: t(`moderation.writePolicy.shortLabels.${group.postPolicy}`),
              chat: t(`moderation.writePolicy.shortLabels.${group.chatPolicy}`),
            })}
            onPress={() => navigation.navigate('GroupWritePolicy', { groupId })}
          />
          <LeadersRow groupId={groupId} />
          <InvitationsRow groupId={groupId} />
        </CardSection>
      )}
      {isAdmin && !isArchived && <ArchiveCard group={group} />}
    </FormScrollView>
  );
}
