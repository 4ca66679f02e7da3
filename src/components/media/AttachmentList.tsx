import { getDisplayKind, type AttachmentKind, type StoredAttachment } from '@clubroom/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import type { AttachmentContextProps } from './attachmentProps';
import { FileRow } from './FileRow';
import { PhotoGrid } from './PhotoGrid';
import { VideoPreview } from './VideoPreview';
import { VoicePlayer } from './voice/VoicePlayer';

interface AttachmentListProps extends AttachmentContextProps {
  attachments: readonly StoredAttachment[];
}

/** The attachments of a post, comment or message. Each opens its viewer or plays in place. */
export const AttachmentList = memo(function AttachmentList({
  attachments,
  ...contextProps
}: AttachmentListProps): ReactElement | null {
  const styles = useStyles();
  if (attachments.length === 0) return null;

  const filterByKind = (kind: AttachmentKind): StoredAttachment[] =>
    attachments.filter((attachment) => getDisplayKind(attachment) === kind);
  const photos = filterByKind('photo');
  const videos = filterByKind('video');
  const recordings = filterByKind('voice');
  const files = filterByKind('file');
  const isInBubble = (contextProps.variant ?? 'card') !== 'card';
  const hasMedia = photos.length + videos.length > 0;

  return (
    <View
      style={[styles.list, isInBubble && attachments.length > files.length && styles.bubbleMedia]}
    >
      {hasMedia && (
        <View style={[styles.list, isInBubble && styles.bubbleOutset]}>
          {photos.length > 0 && <PhotoGrid photos={photos} {...contextProps} />}
          {videos.map((video) => (
            <VideoPreview key={video.id} attachment={video} {...contextProps} />
          ))}
        </View>
      )}
      {recordings.map((recording) => (
        <VoicePlayer key={recording.id} attachment={recording} {...contextProps} />
      ))}
      {files.map((file) => (
        <FileRow key={file.id} attachment={file} {...contextProps} />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  list: { gap: spacing.sm, maxWidth: sizes.formMaxWidth },
  // Extends into the bubble's padding, which is sized for text.
  bubbleOutset: { marginHorizontal: -spacing.sm },
  bubbleMedia: { width: sizes.touchTarget * 6, maxWidth: '100%' },
}));
