import type { ReactElement } from 'react';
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

/** Layers the photo over its thumbnail, which the list has already cached. */
export function PhotoPage({
  photo,
  documentPath,
  frame,
  isCurrent,
  onFailureChange,
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const attachment = 'id' in photo ? photo : undefined;
  const imageProps = {
    documentPath,
    contentFit: 'contain',
    style: StyleSheet.absoluteFill,
  } as const;

  return (
    <View aria-hidden={!isCurrent} style={fitContainer(getAspectRatio(attachment ?? {}), frame)}>
      {attachment?.thumbnailUrl ? (
        <MediaImage {...imageProps} url={attachment.thumbnailUrl} />
      ) : (
        <Spinner color="onMedia" style={StyleSheet.absoluteFill} />
      )}
      <MediaImage
        {...imageProps}
        url={photo.url}
        localUri={attachment?.localUri}
        label={t('media.viewer.photo')}
        onFailureChange={onFailureChange}
      />
    </View>
  );
}
