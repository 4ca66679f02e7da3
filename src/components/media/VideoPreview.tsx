import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme';
import { getPreviewAspectRatio } from '../../utils/media/photoLayout';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import type { AttachmentProps } from './attachmentProps';
import { MediaImage } from './MediaImage';

/** A list shows only the thumbnail: a player in each row would hold a hardware decoder. */
export function VideoPreview({
  attachment,
  documentPath,
  onLongPress,
}: AttachmentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <AppPressable
      aria-label={t('media.playVideo')}
      onPress={() => navigation.navigate('VideoViewer', { attachment, documentPath })}
      onLongPress={onLongPress}
      style={[styles.preview, { aspectRatio: getPreviewAspectRatio(attachment) }]}
    >
      <MediaImage
        url={attachment.thumbnailUrl}
        thumbhash={attachment.thumbhash}
        documentPath={documentPath}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.playButton}>
        <Icon name="play" color="onMedia" />
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.toast,
  },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    paddingLeft: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
