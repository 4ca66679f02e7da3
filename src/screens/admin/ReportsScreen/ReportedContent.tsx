import { collections, getReportedContentType, type Report } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { AttachmentList } from '../../../components/media/AttachmentList';
import { MediaImage } from '../../../components/media/MediaImage';
import { useStyles } from './styles';

/** Shows the report's copy. Its links stay plain text, because they may be what was reported. */
export function ReportedContent({
  report: { id, documentPath, text, attachments },
}: {
  report: Report;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const profilePhoto = getReportedContentType(documentPath) === 'profile' && attachments[0];
  return (
    <View style={styles.copy}>
      {text !== '' && <AppText selectable>{text}</AppText>}
      {profilePhoto ? (
        <MediaImage
          url={profilePhoto.url}
          label={t('admin.reports.profilePhoto')}
          style={styles.profilePhoto}
        />
      ) : (
        <AttachmentList
          documentPath={collections.reports.getDocumentPath(id)}
          attachments={attachments}
        />
      )}
    </View>
  );
}
