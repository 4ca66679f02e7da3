import { collections, settingsChangesSchema } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createDocumentSubscription } from './core/createSubscription';

export const settingsChangesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSettingsChanges: build.query(
      createDocumentSubscription({
        schema: settingsChangesSchema,
        getPath: (_argument: undefined) => collections.settingsChanges.getDocumentPath(),
        isPersisted: true,
      }),
    ),
  }),
});
