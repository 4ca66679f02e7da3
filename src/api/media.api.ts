import { DomainError, DOWNLOAD_URL_TTL_SECONDS } from '@clubroom/domain';
import type { MediaReference, MediaStore } from '../services/media/MediaStore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';

/** A signed URL is reused for this long, which leaves time to download before it expires. */
export const IMAGE_URI_MAX_AGE_SECONDS = DOWNLOAD_URL_TTL_SECONDS * 0.75;

export async function resolveDownloadUrl(
  mediaStore: MediaStore,
  reference: MediaReference,
): Promise<string> {
  const downloadUrl = (await mediaStore.resolveUrls([reference]))[reference.url];
  if (typeof downloadUrl !== 'string')
    throw new DomainError('not_found', `${reference.url} is inaccessible`);
  return downloadUrl;
}

export const { useGetImageUriQuery, useGetDownloadUrlQuery } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    /** A cached image needs no signature, so it costs no call and shows offline. */
    getImageUri: builder.query<string, MediaReference>({
      ...createRequest(
        async ({ files, mediaStore }, reference: MediaReference) =>
          (await files.findCachedImage(reference.url)) ?? resolveDownloadUrl(mediaStore, reference),
      ),
      keepUnusedDataFor: IMAGE_URI_MAX_AGE_SECONDS,
    }),
    /** A video or PDF streams while it is open, so each viewer gets a URL with its full lifetime. */
    getDownloadUrl: builder.query<string, MediaReference>({
      ...createRequest(({ mediaStore }, reference: MediaReference) =>
        resolveDownloadUrl(mediaStore, reference),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});
