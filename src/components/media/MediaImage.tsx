import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useImageUri, type ImageReference } from '../../hooks/media/useImageUri';

interface MediaImageProps
  extends
    ImageReference,
    Pick<ImageProps, 'style' | 'contentFit' | 'allowDownscaling' | 'onLoad' | 'cachePolicy'> {
  /** Without a label the image is decorative. */
  label?: string;
  /** Drawn blurred until the image has loaded, and behind `fallback`. */
  thumbhash?: string | null;
  /** Replaces the image after a failure. */
  fallback?: ReactNode;
  onFailureChange?: (hasFailed: boolean) => void;
}

/** Shows a stored image. Without a `thumbhash` it is transparent until loaded. */
export function MediaImage({
  url,
  documentPath,
  localUri,
  label,
  thumbhash,
  cachePolicy = 'memory-disk',
  fallback,
  onFailureChange,
  ...imageProps
}: MediaImageProps): ReactNode {
  const { uri, hasFailed, reportFailure } = useImageUri({ url, documentPath, localUri });
  const notifyParent = useEffectEvent((isFailed: boolean) => onFailureChange?.(isFailed));
  useEffect(() => notifyParent(hasFailed), [hasFailed]);
  if (hasFailed) {
    return (
      <>
        {!!thumbhash && (
          <Image source={{ thumbhash }} accessibilityLabel="" style={imageProps.style} />
        )}
        {fallback}
      </>
    );
  }

  // The local original differs from the stored object, so it must not take the object's cache key.
  const cacheKey = url === null || uri === localUri ? undefined : url;
  return (
    <Image
      {...imageProps}
      source={uri === undefined ? null : { uri, cacheKey }}
      recyclingKey={localUri ?? url}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit="cover"
      cachePolicy={cachePolicy}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      onError={reportFailure}
    />
  );
}
