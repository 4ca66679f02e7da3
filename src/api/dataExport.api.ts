import {
  EXPORTED_COLLECTION_NAMES,
  type CallableOutput,
  type CollectionName,
} from '@clubroom/domain';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import type { StoreServices } from './StoreServices';

async function readOwnRecords(
  services: StoreServices,
  collectionName: CollectionName,
  cursor: string | null,
): Promise<CallableOutput<'exportOwnData'>['records']> {
  const page = await invokeCallable(services.firebase, 'exportOwnData', { collectionName, cursor });
  if (page.nextCursor === null) return page.records;
  return page.records.concat(await readOwnRecords(services, collectionName, page.nextCursor));
}

export const dataExportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Opens the share sheet itself, so that the data never enters the store. */
    shareOwnData: build.mutation(
      createRequest(async (services, { fileName, about }: Record<'fileName' | 'about', string>) => {
        const sections = await Promise.all(
          EXPORTED_COLLECTION_NAMES.map(
            async (name) => [name, await readOwnRecords(services, name, null)] as const,
          ),
        );
        const text = JSON.stringify({ about, ...Object.fromEntries(sections) }, null, 2);
        await services.files.shareTextFile({ fileName, mime: 'application/json', text });
      }),
    ),
  }),
});
