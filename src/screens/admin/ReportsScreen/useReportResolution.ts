import {
  getReportedContentType,
  RESOLVED_REPORT_RETENTION_DAYS,
  type Report,
} from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { reportsApi } from '../../../api/reports.api';
import { rosterApi } from '../../../api/roster.api';
import { useSuspensionConfirmation } from '../../../components/admin/useSuspensionConfirmation';
import type { ReportResolution } from '../../../components/reports/ReportCard';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useDialogs } from '../../../hooks/useDialogs';
import type { IconName } from '../../../types/icon';
import { showErrorToast, showToast } from '../../../utils/toast';

interface Resolution {
  label: string;
  icon?: IconName;
  title: string;
  message: string;
  successMessage: string;
  shouldRemoveContent?: boolean;
  shouldSuspendAuthor?: boolean;
}

export function useReportResolution({ id, authorId, documentPath }: Report): ReportResolution {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const dialog = useSuspensionConfirmation();
  const [suspendMembers, { isLoading: isSuspending }] = rosterApi.useSuspendMembersMutation();
  const { displayName: name, status } = useMemberSummary(authorId);
  const [resolveReport, { isLoading }] = reportsApi.useResolveReportMutation();

  async function applyResolution(resolution: Resolution): Promise<void> {
    const {
      label,
      title,
      message,
      shouldRemoveContent = false,
      shouldSuspendAuthor = false,
    } = resolution;
    const isDestructive = shouldRemoveContent || shouldSuspendAuthor;
    const memberIds = shouldSuspendAuthor ? [authorId] : [];
    try {
      const options = { title, message, confirmLabel: label, isDestructive };
      const successors = await dialog.confirmSuspension(memberIds, options);
      if (successors === null) return;
      if (successors.length > 0) await suspendMembers({ memberIds, successors }).unwrap();
      await resolveReport({
        reportId: id,
        authorId,
        shouldRemoveContent,
        shouldSuspendAuthor,
      }).unwrap();
      showToast(resolution.successMessage);
    } catch (error) {
      showErrorToast(error);
    }
  }

  const removalLabel = t(`admin.reports.removals.${getReportedContentType(documentPath)}`);
  const removal: Resolution = {
    label: removalLabel,
    icon: 'trash-outline',
    title: t('admin.reports.removeTitle', { action: removalLabel, name }),
    message: t('admin.reports.removeMessage'),
    successMessage: t('admin.reports.removed'),
    shouldRemoveContent: true,
  };
  const suspension: Resolution = {
    label: t('admin.reports.suspend'),
    icon: 'ban-outline',
    title: t('admin.roster.entry.suspendTitle', { name }),
    message: t('admin.roster.entry.suspendMessage'),
    successMessage: t('admin.roster.entry.suspended', { name }),
    shouldSuspendAuthor: true,
  };
  const removalAndSuspension: Resolution = {
    ...suspension,
    label: t('admin.reports.removeAndSuspend'),
    icon: 'hand-left-outline',
    message: t('admin.reports.removeAndSuspendMessage'),
    shouldRemoveContent: true,
  };
  const resolutions = status === 'active' ? [removal, suspension, removalAndSuspension] : [removal];

  return {
    isResolving: isLoading || dialog.isLoading || isSuspending,
    dismissReport: () =>
      applyResolution({
        label: t('admin.reports.dismiss'),
        title: t('admin.reports.dismissTitle', { name }),
        message: t('admin.reports.dismissMessage', { dayCount: RESOLVED_REPORT_RETENTION_DAYS }),
        successMessage: t('admin.reports.dismissed'),
      }),
    showActions: () =>
      showActionSheet({
        title: name,
        actions: resolutions.map((resolution) => ({
          label: resolution.label,
          icon: resolution.icon,
          isDestructive: true,
          requiresConnection: true,
          onPress: () => applyResolution(resolution),
        })),
      }),
  };
}
