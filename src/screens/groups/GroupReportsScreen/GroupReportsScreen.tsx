import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueList } from '../../../components/admin/QueueList';
import { EmptyState } from '../../../components/common/EmptyState';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { useGroupReports } from '../../../hooks/moderation/useGroupReports';
import type { ScreenProps } from '../../../types/navigation';
import { GroupReportCard } from './GroupReportCard';

export function GroupReportsScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const reports = useGroupReports(groupId);
  return (
    <GroupAdminScreen
      groupId={groupId}
      title={t('admin.reports.title')}
      requiredRole="moderator"
      background="background"
    >
      {() => (
        <QueueList
          result={reports}
          renderCard={(report) => <GroupReportCard report={report} />}
          empty={
            <EmptyState
              icon="checkmark-done"
              title={t('admin.reports.open.empty')}
              message={t('moderation.reports.emptyHint')}
            />
          }
        />
      )}
    </GroupAdminScreen>
  );
}
