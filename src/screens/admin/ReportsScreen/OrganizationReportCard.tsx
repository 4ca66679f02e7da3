import type { Report } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { ReportCard, ResolutionButtons } from '../../../components/reports/ReportCard';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useNow } from '../../../hooks/useNow';
import { formatRelativeTime } from '../../../utils/formatDate';
import { useReportResolution } from './useReportResolution';

function getOutcome({ isContentRemoved, isAuthorSuspended }: Report) {
  if (isContentRemoved) return isAuthorSuspended ? 'removedAndSuspended' : 'removed';
  return isAuthorSuspended ? 'suspended' : 'dismissed';
}

export function OrganizationReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const getMember = useMemberLookup();
  const resolution = useReportResolution(report);
  return (
    <ReportCard report={report} reporterName={getMember(report.reporterId).displayName}>
      {report.resolvedAt === null ? (
        <ResolutionButtons {...resolution} />
      ) : (
        <Notice
          icon="checkmark-done"
          message={t(`admin.reports.outcomes.${getOutcome(report)}`, {
            name: getMember(report.resolvedBy ?? '').displayName,
            time: formatRelativeTime(report.resolvedAt, nowMs),
          })}
        />
      )}
    </ReportCard>
  );
}
