import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JoinedCard } from '../../../components/admin/invitations/JoinedCard';
import { Card } from '../../../components/common/Card';
import { CardSection } from '../../../components/common/CardSection';
import { CountBadge } from '../../../components/common/CountBadge';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { Screen } from '../../../components/common/Screen';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Spinner } from '../../../components/common/Spinner';
import { useDeletionRequests, useReports } from '../../../hooks/admin/useAdminQueues';
import { useInvitationSummary } from '../../../hooks/admin/useInvitations';
import { useRosterExport } from '../../../hooks/admin/useRoster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { GroupEventsRow } from './GroupEventsRow';
import { GroupsRow } from './GroupsRow';
import { MemberGrowthCard } from './MemberGrowthCard';
import { NoticesCard } from './NoticesCard';
import { SetupChecklist } from './SetupChecklist';
import { SignUpPolicyRow } from './SignUpPolicyRow';

export function AdministrationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const reportCount = useReports().value?.length ?? 0;
  const deletionRequestCount = useDeletionRequests().value?.length ?? 0;
  const summary = useInvitationSummary();
  const { exportRoster, isExporting } = useRosterExport();

  return (
    <Screen title={t('admin.title')}>
      <FormScrollView>
        <SetupChecklist summary={summary.value} />
        <View>
          <SectionHeading title={t('admin.sections.members')} isPadded={false} />
          <JoinedCard summary={summary} />
        </View>
        <CardSection title={t('admin.sections.review')} isPadded={false}>
          <NavigationRow
            icon="flag-outline"
            title={t('admin.reports.title')}
            trailing={<CountBadge count={reportCount} />}
            onPress={() => navigation.navigate('Reports')}
          />
          <NavigationRow
            icon="trash-outline"
            title={t('deletion.queue.title')}
            trailing={<CountBadge count={deletionRequestCount} />}
            onPress={() => navigation.navigate('DeletionRequests')}
          />
        </CardSection>
        <NoticesCard />
        <CardSection title={t('admin.sections.roster')} isPadded={false}>
          <NavigationRow
            icon="people-outline"
            title={t('admin.roster.title')}
            subtitle={t('admin.rosterHint')}
            onPress={() => navigation.navigate('Roster')}
          />
          <NavigationRow
            icon="cloud-upload-outline"
            title={t('admin.rosterImport.title')}
            subtitle={t('admin.importHint')}
            onPress={() => navigation.navigate('RosterImport')}
          />
          <NavigationRow
            icon="mail-outline"
            title={t('admin.invitations.title')}
            subtitle={t('admin.invitations.hint')}
            onPress={() => navigation.navigate('Invitations')}
          />
          <NavigationRow
            icon="hourglass-outline"
            title={t('lifecycle.renewals.title')}
            subtitle={t('lifecycle.renewals.hint')}
            onPress={() => navigation.navigate('Renewals')}
          />
          <NavigationRow
            icon="download-outline"
            title={t('admin.export')}
            subtitle={t(isOnline ? 'admin.exportHint' : 'common.requiresConnection')}
            trailing={isExporting && <Spinner />}
            disabled={!isOnline || isExporting}
            hasChevron={false}
            onPress={exportRoster}
          />
        </CardSection>
        <Card isPadded={false}>
          <SignUpPolicyRow />
          <GroupEventsRow />
        </Card>
        <MemberGrowthCard />
        <CardSection title={t('admin.sections.organization')} isPadded={false}>
          <GroupsRow />
          <NavigationRow
            icon="enter-outline"
            title={t('assignments.defaults.title')}
            subtitle={t('assignments.defaults.hint')}
            onPress={() => navigation.navigate('DefaultGroups')}
          />
          <NavigationRow
            icon="id-card-outline"
            title={t('profiles.fields.title')}
            subtitle={t('profiles.fields.hint')}
            onPress={() => navigation.navigate('ProfileFields')}
          />
          <NavigationRow
            icon="color-palette-outline"
            title={t('admin.appearance.title')}
            subtitle={t('admin.appearance.hint')}
            onPress={() => navigation.navigate('Appearance')}
          />
          <NavigationRow
            icon="at-outline"
            title={t('mail.title')}
            subtitle={t('mail.hint')}
            onPress={() => navigation.navigate('MailSettings')}
          />
          <NavigationRow
            icon="time-outline"
            title={t('admin.auditLog')}
            subtitle={t('admin.auditLogHint')}
            onPress={() => navigation.navigate('OrganizationAuditLog')}
          />
          <NavigationRow
            icon="pulse-outline"
            title={t('admin.systemStatus.title')}
            subtitle={t('admin.systemStatus.hint')}
            onPress={() => navigation.navigate('SystemStatus')}
          />
        </CardSection>
      </FormScrollView>
    </Screen>
  );
}
