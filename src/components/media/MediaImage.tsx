import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useImageUri, type ImageReference } from '../../hooks/media/useImageUri';

interface MediaImageProps
  extends ImageReference, Pick<ImageProps, 'style' | 'contentFit' | 'allowDownscaling' | 'onLoad'> {
  /** Without a label the image is decorative. */
  label?: string;
  /** Replaces the image after a failure. */
  fallback?: ReactNode;
  onFailureChange?: (hasFailed: boolean) => void;
}

/** Shows a stored image. It is transparent until loaded, so its parent draws the placeholder. */
export function MediaImage({
  url,
  documentPath,
  localUri,
  label,
  fallback,
  onFailureChange,
  ...imageProps
}: MediaImageProps): ReactNode {
  const { uri, hasFailed, reportFailure } = useImageUri({ url, documentPath, localUri });
  const notifyParent = useEffectEvent((isFailed: boolean) => onFailureChange?.(isFailed));
  useEffect(() => notifyParent(hasFailed), [hasFailed]);
  if (hasFailed) return fallback;

  // The local original differs from the stored object, so it must not take the object's cache key.
  const cacheKey = url === null || uri === localUri ? undefined : url;
  return (
    <Image
      {...imageProps}
      source={uri === undefined ? null : { uri, cacheKey }}
      recyclingKey={localUri ?? url}
      cachePolicy="memory-disk"
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      onError={reportFailure}
    />
  );
}
