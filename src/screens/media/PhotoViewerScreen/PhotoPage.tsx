import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Spinner } from '../../../components/common/Spinner';
import { MediaImage } from '../../../components/media/MediaImage';
import type { ViewerPhoto } from '../../../types/viewers';
import { getAspectRatio } from '../../../utils/media/photoLayout';

interface PhotoPageProps {
  photo: ViewerPhoto;
  documentPath: string | undefined;
  frame: LayoutRectangle;
  isCurrent: boolean;
  onFailureChange: (hasFailed: boolean) => void;
}

/** Shows the thumbnail, which the list has already cached, until the photo has loaded. */
export function PhotoPage({
  photo,
  documentPath,
  frame,
  isCurrent,
  onFailureChange,
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const [isLoaded, setIsLoaded] = useState(false);
  const attachment = 'id' in photo ? photo : undefined;
  const imageProps = {
    documentPath,
    contentFit: 'contain',
    style: StyleSheet.absoluteFill,
  } as const;

  return (
    <View aria-hidden={!isCurrent} style={fitContainer(getAspectRatio(attachment ?? {}), frame)}>
      {isLoaded ? null : attachment?.thumbnailUrl ? (
        <MediaImage {...imageProps} url={attachment.thumbnailUrl} />
      ) : (
        <Spinner color="onMedia" style={StyleSheet.absoluteFill} />
      )}
      <MediaImage
        {...imageProps}
        url={photo.url}
        localUri={attachment?.localUri}
        label={t('media.kinds.photo')}
        // The default decodes at the fitted size, which blurs when zoomed. A local original is too large.
        allowDownscaling={Boolean(attachment?.localUri)}
        onLoad={() => setIsLoaded(true)}
        onFailureChange={onFailureChange}
      />
    </View>
  );
}
