import {
  collections,
  getReportedContentType,
  type GroupReport,
  type Report,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { AttachmentList } from '../media/AttachmentList';
import { MediaImage } from '../media/MediaImage';
import { useDisplayText } from '../../hooks/content/useMentions';
import { formatDate, formatTime } from '../../utils/formatDate';
import { useStyles } from './styles';

interface ReportedVersionProps {
  report: Report | GroupReport;
  version: Pick<Report, 'text' | 'attachments'>;
  label: string | null;
}

/** Its links stay plain text, because they may be what was reported. */
function ReportedVersion({
  report,
  version: { text, attachments },
  label,
}: ReportedVersionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const displayText = useDisplayText(text);
  const profilePhoto = getReportedContentType(report.documentPath) === 'profile' && attachments[0];
  const collection = 'groupId' in report ? collections.groupReports : collections.reports;
  return (
    <View style={styles.copy}>
      {label !== null && (
        <AppText variant="caption" weight="semibold" color="textSecondary">
          {label}
        </AppText>
      )}
      {text !== '' && <AppText selectable>{displayText}</AppText>}
      {text === '' && attachments.length === 0 && (
        <AppText color="textSecondary">{t('admin.reports.versions.empty')}</AppText>
      )}
      {profilePhoto ? (
        <MediaImage
          url={profilePhoto.url}
          label={t('admin.reports.profilePhoto')}
          style={styles.profilePhoto}
        />
      ) : (
        <AttachmentList
          documentPath={collection.getDocumentPath(report.id)}
          attachments={attachments}
        />
      )}
    </View>
  );
}

/** Shows the report's copy of each version, oldest first. */
export function ReportedContent({ report }: { report: Report | GroupReport }): ReactElement {
  const { t } = useTranslation();
  const { earlierVersions, isContentDeleted } = report;
  const editedLabel = earlierVersions.length > 0 ? t('admin.reports.versions.edited') : null;
  return (
    <>
      {earlierVersions.map((version) => (
        <ReportedVersion
          key={version.replacedAt}
          report={report}
          version={version}
          label={t('admin.reports.versions.earlier', {
            date: formatDate(version.writtenAt),
            time: formatTime(version.writtenAt),
          })}
        />
      ))}
      <ReportedVersion
        report={report}
        version={report}
        label={isContentDeleted ? t('admin.reports.versions.deleted') : editedLabel}
      />
    </>
  );
}
