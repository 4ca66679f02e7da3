import { getReportedContentType, type GroupReport, type Report } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { MemberRow } from '../members/MemberRow';
import { ReportedContent } from './ReportedContent';
import { useStyles } from './styles';

export interface ReportResolution {
  dismissReport: () => Promise<void>;
  showActions: () => void;
  isResolving: boolean;
}

export function ResolutionButtons({
  dismissReport,
  showActions,
  isResolving,
}: ReportResolution): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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

interface ReportCardProps {
  report: Report | GroupReport;
  reporterName: string;
  /** The resolution, or its buttons. */
  children: ReactNode;
}

export function ReportCard({ report, reporterName, children }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const nowMs = useNow();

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
              name: reporterName,
              time: formatRelativeTime(report.createdAt, nowMs),
            })}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}
