import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueList } from '../../../components/admin/QueueList';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useReports } from '../../../hooks/admin/useAdminQueues';
import { ReportCard } from './ReportCard';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const reports = useReports();
  return (
    <Screen title={t('admin.reports.title')}>
      <QueueList
        result={reports}
        renderCard={(report) => <ReportCard report={report} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('admin.reports.empty')}
            message={t('admin.reports.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
