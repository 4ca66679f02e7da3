import { RESOLVED_REPORT_RETENTION_DAYS, type ReportStatus } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueList } from '../../../components/admin/QueueList';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { TopTabs } from '../../../components/common/TopTabs';
import { useReports } from '../../../hooks/admin/useAdminQueues';
import { OrganizationReportCard } from './OrganizationReportCard';

const STATUSES: ReportStatus[] = ['open', 'resolved'];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const reports = useReports(status);
  return (
    <Screen title={t('admin.reports.title')}>
      <TopTabs
        tabs={STATUSES.map((key) => ({ key, label: t(`admin.reports.${key}.tab`) }))}
        selectedKey={status}
        onSelect={setStatus}
      />
      <QueueList
        key={status}
        result={reports}
        renderCard={(report) => <OrganizationReportCard report={report} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t(`admin.reports.${status}.empty`)}
            message={t(`admin.reports.${status}.emptyHint`, {
              dayCount: RESOLVED_REPORT_RETENTION_DAYS,
            })}
          />
        }
      />
    </Screen>
  );
}
