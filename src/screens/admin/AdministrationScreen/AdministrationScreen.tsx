import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JoinedCard } from '../../../components/admin/invitations/JoinedCard';
import { CardSection } from '../../../components/common/CardSection';
import { CountBadge } from '../../../components/common/CountBadge';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Spinner } from '../../../components/common/Spinner';
import { useDeletionRequests, useReports } from '../../../hooks/admin/useAdminQueues';
import { useInvitationSummary } from '../../../hooks/admin/useInvitations';
import { useRosterExport } from '../../../hooks/admin/useRosterExport';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MemberGrowthCard } from './MemberGrowthCard';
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
          <ListRow
            icon="flag-outline"
            title={t('admin.reports.title')}
            trailing={<CountBadge count={reportCount} />}
            hasChevron
            onPress={() => navigation.navigate('Reports')}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.queue.title')}
            trailing={<CountBadge count={deletionRequestCount} />}
            hasChevron
            onPress={() => navigation.navigate('DeletionRequests')}
          />
        </CardSection>
        <MemberGrowthCard />
        <CardSection title={t('admin.sections.roster')} isPadded={false}>
          <ListRow
            icon="people-outline"
            title={t('admin.roster.title')}
            subtitle={t('admin.rosterHint')}
            hasChevron
            onPress={() => navigation.navigate('Roster')}
          />
          <ListRow
            icon="cloud-upload-outline"
            title={t('admin.rosterImport.title')}
            subtitle={t('admin.importHint')}
            hasChevron
            onPress={() => navigation.navigate('RosterImport')}
          />
          <ListRow
            icon="mail-outline"
            title={t('admin.invitations.title')}
            subtitle={t('admin.invitations.hint')}
            hasChevron
            onPress={() => navigation.navigate('Invitations')}
          />
          <ListRow
            icon="hourglass-outline"
            title={t('lifecycle.renewals.title')}
            subtitle={t('lifecycle.renewals.hint')}
            hasChevron
            onPress={() => navigation.navigate('Renewals')}
          />
          <ListRow
            icon="download-outline"
            title={t('admin.export')}
            subtitle={t(isOnline ? 'admin.exportHint' : 'common.requiresConnection')}
            trailing={isExporting && <Spinner />}
            disabled={!isOnline || isExporting}
            onPress={exportRoster}
          />
        </CardSection>
        <CardSection title={t('admin.sections.organization')} isPadded={false}>
          <ListRow
            icon="people-circle-outline"
            title={t('groups.administration.title')}
            subtitle={t('groups.administration.hint')}
            hasChevron
            onPress={() => navigation.navigate('OrganizationGroups')}
          />
          <ListRow
            icon="enter-outline"
            title={t('assignments.defaults.title')}
            subtitle={t('assignments.defaults.hint')}
            hasChevron
            onPress={() => navigation.navigate('DefaultGroups')}
          />
          <ListRow
            icon="id-card-outline"
            title={t('profiles.fields.title')}
            subtitle={t('profiles.fields.hint')}
            hasChevron
            onPress={() => navigation.navigate('ProfileFields')}
          />
          <ListRow
            icon="color-palette-outline"
            title={t('admin.appearance.title')}
            subtitle={t('admin.appearance.hint')}
            hasChevron
            onPress={() => navigation.navigate('Appearance')}
          />
          <SignUpPolicyRow />
          <ListRow
            icon="time-outline"
            title={t('admin.auditLog')}
            subtitle={t('admin.auditLogHint')}
            hasChevron
            onPress={() => navigation.navigate('OrganizationAuditLog')}
          />
          <ListRow
            icon="pulse-outline"
            title={t('admin.systemStatus.title')}
            subtitle={t('admin.systemStatus.hint')}
            hasChevron
            onPress={() => navigation.navigate('SystemStatus')}
          />
        </CardSection>
      </FormScrollView>
    </Screen>
  );
}
