import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { AttachmentUploads } from '../../hooks/media/useAttachmentUploads';
import { useAppSelector } from '../../hooks/useAppStore';
import { isUploadRejected, selectUpload } from '../../reducers/uploads.reducer';
import { createStyles } from '../../theme';
import { InlineError } from '../common/InlineError';
import { Tag } from '../common/Tag';
import { UploadTile } from './UploadTile';

/** The attachments of a draft, with their progress or failure. */
export function AttachmentTray({ uploads }: { uploads: AttachmentUploads }): ReactElement | null {
  const { attachments, isDeferred, isPicking, removeAttachment, retryUploads } = uploads;
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollViewRef = useRef<ScrollView>(null);
  const mountedIdsRef = useRef(new Set(attachments.map(({ id }) => id)));
  const failedUpload = useAppSelector((state) =>
    attachments
      .map(({ id }) => selectUpload(state, id))
      .filter((upload) => upload?.status === 'failed')
      .find((upload) => !isDeferred || isUploadRejected(upload)),
  );
  const pickingTag = isPicking ? (
    <View style={styles.summary}>
      <Tag icon="attach" tint="brand" label={t('media.picking')} />
    </View>
  ) : null;
  if (attachments.length === 0) return pickingTag;

  // Above a landscape keyboard, the tiles would push Send out of view.
  if (isKeyboardVisible && width > height) {
    return (
      <View style={styles.summary}>
        <Tag
          icon="attach"
          tint="brand"
          label={t('media.attachmentCount', { count: attachments.length })}
        />
        {failedUpload && <Tag tint="red" label={t('media.failed')} />}
        {pickingTag}
      </View>
    );
  }

  function scrollToNewTile(id: string, x: number): void {
    if (!mountedIdsRef.current.has(id)) scrollViewRef.current?.scrollTo({ x });
    mountedIdsRef.current.add(id);
  }

  return (
    <View role="group" aria-label={t('media.attachments')} style={styles.tray}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tray}
      >
        {attachments.map((attachment) => (
          <View
            key={attachment.id}
            onLayout={({ nativeEvent }) => scrollToNewTile(attachment.id, nativeEvent.layout.x)}
          >
            <UploadTile
              attachment={attachment}
              isDeferred={isDeferred}
              onRemove={() => removeAttachment(attachment.id)}
              onRetry={() => retryUploads([attachment])}
            />
          </View>
        ))}
      </ScrollView>
      {pickingTag}
      <InlineError error={failedUpload?.error} onRetry={() => retryUploads(attachments)} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tray: { gap: spacing.sm },
  summary: { flexDirection: 'row', gap: spacing.sm },
}));
