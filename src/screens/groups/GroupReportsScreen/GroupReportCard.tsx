import { getReportedContentType, type GroupReport } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportsApi } from '../../../api/reports.api';
import { ReportCard, ResolutionButtons } from '../../../components/reports/ReportCard';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useSanctionActions } from '../../../hooks/moderation/useSanctionActions';
import { useDialogs } from '../../../hooks/useDialogs';
import { showErrorToast, showToast } from '../../../utils/toast';

export function GroupReportCard({ report }: { report: GroupReport }): ReactElement {
  const { t } = useTranslation();
  const { confirm, showActionSheet } = useDialogs();
  const { createSanctionAction } = useSanctionActions();
  const { id: reportId, groupId, authorId, documentPath } = report;
  const { displayName: name } = useMemberSummary(authorId);
  const [resolveReport, { isLoading }] = reportsApi.useResolveGroupReportMutation();
  const removalLabel = t(`admin.reports.removals.${getReportedContentType(documentPath)}`);

  async function confirmResolution(shouldRemoveContent: boolean): Promise<void> {
    const isConfirmed = await confirm(
      shouldRemoveContent
        ? {
            title: t('admin.reports.removeTitle', { action: removalLabel, name }),
            message: t('admin.reports.removeMessage'),
            confirmLabel: removalLabel,
            isDestructive: true,
          }
        : {
            title: t('admin.reports.dismissTitle', { name }),
            message: t('moderation.reports.dismissMessage'),
            confirmLabel: t('admin.reports.dismiss'),
          },
    );
    if (!isConfirmed) return;
    const { error } = await resolveReport({ groupId, reportId, shouldRemoveContent });
    if (error) showErrorToast(error);
    else showToast(t(shouldRemoveContent ? 'admin.reports.removed' : 'admin.reports.dismissed'));
  }

  function showActions(): void {
    showActionSheet({
      title: name,
      actions: [
        {
          label: removalLabel,
          icon: 'trash-outline',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => confirmResolution(true),
        },
        createSanctionAction({ groupId, memberId: authorId }),
      ],
    });
  }

  return (
    <ReportCard report={report} reporterName={t('moderation.reports.anonymousReporter')}>
      <ResolutionButtons
        isResolving={isLoading}
        dismissReport={() => confirmResolution(false)}
        showActions={showActions}
      />
    </ReportCard>
  );
}
