import { getReportedContentType } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePendingRequests } from '../../hooks/groups/usePendingRequestCount';
import { useGroupReports } from '../../hooks/moderation/useGroupReports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { countCalendarDaysSince, formatRelativeTime } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { InlineError } from '../common/InlineError';
import { NavigationRow } from '../common/NavigationRow';
import { AvatarStack } from '../members/AvatarStack';

interface PendingTasksCardProps {
  groupId: string;
  onOpenRequests: () => void;
  /** Without tasks, renders the empty state or the load error instead of nothing. */
  hasEmptyState?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** What awaits a decision of the group's admins and moderators. */
export function PendingTasksCard({
  groupId,
  onOpenRequests,
  hasEmptyState = false,
  style,
}: PendingTasksCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const requestResult = usePendingRequests(groupId);
  const reportResult = useGroupReports(groupId);
  const requests = requestResult.value ?? [];
  const reports = reportResult.value ?? [];
  const [oldestRequest] = requests;
  const [oldestReport] = reports;
  const isEmpty = !oldestRequest && !oldestReport;
  if (isEmpty && !hasEmptyState) return null;
  const unresolvedResult = [requestResult, reportResult].find(({ value }) => value === undefined);
  if (isEmpty && unresolvedResult)
    return <InlineError error={unresolvedResult.error} onRetry={unresolvedResult.retry} />;
  return (
    <Card isPadded={false} style={style}>
      {oldestRequest && (
        <NavigationRow
          leading={<AvatarStack memberIds={requests.map(({ memberId }) => memberId)} />}
          title={t('groups.overview.requests', { count: requests.length })}
          subtitle={t('groups.overview.oldestRequest', {
            count: Math.max(countCalendarDaysSince(oldestRequest.joinedAt, nowMs), 0),
          })}
          onPress={onOpenRequests}
        />
      )}
      {oldestReport && (
        <NavigationRow
          icon="flag"
          tint="red"
          title={t('moderation.reports.count', { count: reports.length })}
          subtitle={t('moderation.reports.summary', {
            contentType: t(
              `admin.reports.contentTypes.${getReportedContentType(oldestReport.documentPath)}`,
            ),
            reason: t(`admin.reports.reasons.${oldestReport.reason}`),
            time: formatRelativeTime(oldestReport.createdAt, nowMs),
          })}
          onPress={() => navigation.navigate('GroupReports', { groupId })}
        />
      )}
      {isEmpty && (
        <NavigationRow
          icon="checkmark"
          tint="green"
          title={t('groups.overview.noTasks')}
          subtitle={t('groups.overview.noTasksHint')}
        />
      )}
    </Card>
  );
}
