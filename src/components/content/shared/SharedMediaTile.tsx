import { getDisplayKind, type Attachment } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedItem } from '../../../hooks/content/useSharedItems';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createStyles } from '../../../theme';
import { formatDate } from '../../../utils/formatDate';
import { AppPressable } from '../../common/AppPressable';
import { Icon } from '../../common/Icon';
import { MediaImage } from '../../media/MediaImage';

/** A square of its parent's width that opens a photo or video. */
export function SharedMediaTile({
  item: { source, authorId, documentPath, content: attachment },
}: {
  item: SharedItem<Attachment>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const name = useMemberSummary(authorId).displayName;
  const isVideo = getDisplayKind(attachment) === 'video';

  function openViewer(): void {
    const photos = source.attachments.filter((item) => getDisplayKind(item) === 'photo');
    if (isVideo) navigation.navigate('VideoViewer', { attachment, documentPath });
    else
      navigation.navigate('PhotoViewer', {
        photos,
        initialIndex: photos.indexOf(attachment),
        documentPath,
      });
  }

  return (
    <AppPressable
      aria-label={t(isVideo ? 'chatInfo.shared.video' : 'chatInfo.shared.photo', {
        name,
        date: formatDate(source.createdAt),
      })}
      onPress={openViewer}
      style={styles.tile}
    >
      <MediaImage
        url={attachment.thumbnailUrl ?? (isVideo ? null : attachment.url)}
        thumbhash={attachment.thumbhash}
        documentPath={documentPath}
        fallback={!isVideo && <Icon name="image-outline" color="borderStrong" />}
        style={StyleSheet.absoluteFill}
      />
      {isVideo && (
        <View style={styles.playBadge}>
          <Icon name="play" size="sm" color="onMedia" />
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  playBadge: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
