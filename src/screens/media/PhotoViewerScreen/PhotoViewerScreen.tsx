import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { MediaFailure } from '../../../components/media/MediaFailure';
import { SaveFileButton } from '../../../components/media/SaveFileButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTheme } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import type { ViewerPhoto } from '../../../types/viewers';
import { getMaxZoomScale } from '../../../utils/media/photoLayout';
import { PhotoPage } from './PhotoPage';
import { useStyles } from './styles';

interface PhotoViewerParams {
  photos: ViewerPhoto[];
  initialIndex?: number;
  documentPath?: string;
  title?: string;
}

export function PhotoViewerScreen({ route }: ScreenProps<PhotoViewerParams>): ReactElement {
  const navigation = useAppNavigation();
  const { photos, initialIndex = 0, documentPath, title } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [failures, setFailures] = useState<Record<number, boolean>>({});
  const [retryCount, setRetryCount] = useState(0);
  const photo = photos[index];
  const count = photos.length;

  return (
    <Screen
      background="mediaBackground"
      title={
        title ??
        (count > 1
          ? t('media.photoPosition', { position: index + 1, count })
          : t('media.kinds.photo'))
      }
      trailing={
        photo && 'id' in photo && <SaveFileButton attachment={photo} documentPath={documentPath} />
      }
    >
      <View style={styles.gallery} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && (
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            renderItem={(item, itemIndex) => (
              <PhotoPage
                key={retryCount}
                onFailureChange={(hasFailed) =>
                  setFailures((current) => ({ ...current, [itemIndex]: hasFailed }))
                }
                photo={item}
                documentPath={documentPath}
                frame={frame}
                isCurrent={itemIndex === index}
              />
            )}
            maxScale={getMaxZoomScale(photo && 'id' in photo ? photo : {}, frame)}
            gap={spacing.lg}
            windowSize={3}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            onSwipe={(direction) => direction === 'down' && navigation.goBack()}
          />
        )}
        {/* Inside a page, Retry would lie beneath the gallery's gesture layer. */}
        {failures[index] && (
          <MediaFailure
            message={t('media.viewer.photoFailed')}
            onRetry={() => setRetryCount(retryCount + 1)}
          />
        )}
        {index > 0 && (
          <IconButton
            icon="chevron-back"
            label={t('media.viewer.previous')}
            color="onMedia"
            onPress={() => galleryRef.current?.setIndex(index - 1)}
            style={styles.previousButton}
          />
        )}
        {index < count - 1 && (
          <IconButton
            icon="chevron-forward"
            label={t('media.viewer.next')}
            color="onMedia"
            onPress={() => galleryRef.current?.setIndex(index + 1)}
            style={styles.nextButton}
          />
        )}
      </View>
    </Screen>
  );
}
