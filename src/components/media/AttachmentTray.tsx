import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { AttachmentUploads } from '../../hooks/media/useAttachmentUploads';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUpload } from '../../reducers/uploads.reducer';
import { createStyles } from '../../theme';
import { InlineError } from '../common/InlineError';
import { UploadTile } from './UploadTile';

/** The attachments of a draft, with their progress or failure. */
export function AttachmentTray({ uploads }: { uploads: AttachmentUploads }): ReactElement | null {
  const { attachments, removeAttachment, retryUploads } = uploads;
  const { t } = useTranslation();
  const styles = useStyles();
  const failedUpload = useAppSelector((state) =>
    attachments
      .map(({ id }) => selectUpload(state, id))
      .find((upload) => upload?.status === 'failed'),
  );
  if (attachments.length === 0) return null;

  return (
    <View role="group" aria-label={t('media.attachments')} style={styles.tray}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tray}
      >
        {attachments.map((attachment) => (
          <UploadTile
            key={attachment.id}
            attachment={attachment}
            onRemove={() => removeAttachment(attachment.id)}
            onRetry={() => retryUploads([attachment])}
          />
        ))}
      </ScrollView>
      <InlineError error={failedUpload?.error} onRetry={() => retryUploads(attachments)} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ tray: { gap: spacing.sm } }));
