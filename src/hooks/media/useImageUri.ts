import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { IMAGE_URI_MAX_AGE_SECONDS, useGetImageUriQuery } from '../../api/media.api';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenPreloaded } from '../useIsScreenPreloaded';

export interface ImageReference {
  /** Null until the upload completes. */
  url: string | null;
  documentPath?: string;
  /** Preferred to `url` for as long as it loads. */
  localUri?: string | null;
}

interface ImageUri {
  uri: string | undefined;
  hasFailed: boolean;
  reportFailure: () => void;
}

export function useImageUri({ url, documentPath, localUri }: ImageReference): ImageUri {
  const isOnline = useIsOnline();
  const isPreloaded = useIsScreenPreloaded();
  const [failedUris, setFailedUris] = useState<readonly (string | undefined)[]>([]);
  const isLocal = !!localUri && !failedUris.includes(localUri);
  const { currentData, isError, refetch } = useGetImageUriQuery(
    isLocal || isPreloaded || url === null ? skipToken : { url, documentPath },
    { refetchOnMountOrArgChange: IMAGE_URI_MAX_AGE_SECONDS },
  );
  const uri = isLocal ? localUri : currentData;
  const hasFailed = uri === undefined ? isError : failedUris.includes(uri);

  const retryIfFailed = useEffectEvent(() => {
    if (hasFailed) void refetch().then(() => setFailedUris([]));
  });
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  function reportFailure(): void {
    setFailedUris((uris) => [...uris, uri]);
    // The cached copy was evicted after it was found, so the next result is a signed URL.
    if (currentData?.startsWith('file:')) void refetch();
  }

  return { uri, hasFailed, reportFailure };
}
