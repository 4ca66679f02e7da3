import type { StoredAttachment } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme';
import { getPhotoLayout } from '../../utils/media/photoLayout';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { AttachmentContextProps } from './attachmentProps';
import { MediaImage } from './MediaImage';

interface PhotoGridProps extends AttachmentContextProps {
  photos: StoredAttachment[];
}

export function PhotoGrid({ photos, documentPath, onLongPress }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { aspectRatio, columns, hiddenCount } = getPhotoLayout(photos);
  const tileCount = photos.length - hiddenCount;
  const overflowIndex = hiddenCount > 0 ? tileCount - 1 : null;

  const tiles = photos.slice(0, tileCount).map((photo, index) => (
    <AppPressable
      key={index}
      aria-label={t(
        index === overflowIndex ? 'media.photoPositionWithMore' : 'media.photoPosition',
        { position: index + 1, count: photos.length, hiddenCount },
      )}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photos, initialIndex: index, documentPath })
      }
      onLongPress={onLongPress}
      style={styles.tile}
    >
      <MediaImage
        url={photo.thumbnailUrl ?? photo.url}
        thumbhash={photo.thumbhash}
        localUri={photo.localUri}
        documentPath={documentPath}
        fallback={
          index !== overflowIndex && <Icon name="image-outline" size="xl" color="borderStrong" />
        }
        style={StyleSheet.absoluteFill}
      />
      {index === overflowIndex && (
        <View style={[styles.tile, styles.overflow]}>
          <AppText variant="title" color="onMedia">
            {t('media.morePhotos', { count: hiddenCount })}
          </AppText>
        </View>
      )}
    </AppPressable>
  ));

  return (
    <View style={[styles.grid, { aspectRatio }]}>
      {columns.map(({ flex, indexes }, columnIndex) => (
        <View key={columnIndex} style={[styles.column, { flex }]}>
          {indexes.map((index) => tiles[index])}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: {
    flexDirection: 'row',
    gap: spacing.xxs,
    width: '100%',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  column: { gap: spacing.xxs },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.field },
  overflow: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
