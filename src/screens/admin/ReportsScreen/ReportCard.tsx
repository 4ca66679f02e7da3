import { getReportedContentType, type Report } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Tag } from '../../../components/common/Tag';
import { MemberRow } from '../../../components/members/MemberRow';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { formatRelativeTime } from '../../../utils/formatDate';
import { ReportedContent } from './ReportedContent';
import { useStyles } from './styles';
import { useReportResolution } from './useReportResolution';

function ResolutionButtons({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dismissReport, showActions, isResolving } = useReportResolution(report);
  return (
    <View style={styles.buttons}>
      <Button
        label={t('admin.reports.dismiss')}
        variant="secondary"
        isCompact
        disabled={isResolving}
        requiresConnection
        style={styles.button}
        onPress={dismissReport}
      />
      <Button
        label={t('admin.reports.takeAction')}
        isCompact
        isLoading={isResolving}
        style={styles.button}
        onPress={showActions}
      />
    </View>
  );
}

function getOutcome({ isContentRemoved, isAuthorSuspended }: Report) {
  if (isContentRemoved) return isAuthorSuspended ? 'removedAndSuspended' : 'removed';
  return isAuthorSuspended ? 'suspended' : 'dismissed';
}

function Resolution({ report, time }: { report: Report; time: string }): ReactElement {
  const { t } = useTranslation();
  const { displayName: name } = useMemberSummary(report.resolvedBy ?? '');
  return (
    <Notice
      icon="checkmark-done"
      message={t(`admin.reports.outcomes.${getOutcome(report)}`, { name, time })}
    />
  );
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const reporter = useMemberSummary(report.reporterId);

  return (
    <Card role="article" isPadded={false}>
      <MemberRow
        memberId={report.authorId}
        subtitle={t(`admin.reports.contentTypes.${getReportedContentType(report.documentPath)}`)}
        hasChevron
        onPress={() => navigation.navigate('MemberProfile', { memberId: report.authorId })}
      />
      <View style={styles.body}>
        <ReportedContent report={report} />
        <View style={styles.reason}>
          <Tag icon="flag" tint="red" label={t(`admin.reports.reasons.${report.reason}`)} />
          {report.details !== '' && <AppText variant="small">{report.details}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {t('admin.reports.reportedBy', {
              name: reporter.displayName,
              time: formatRelativeTime(report.createdAt, nowMs),
            })}
          </AppText>
        </View>
        {report.resolvedAt === null ? (
          <ResolutionButtons report={report} />
        ) : (
          <Resolution report={report} time={formatRelativeTime(report.resolvedAt, nowMs)} />
        )}
      </View>
    </Card>
  );
}
