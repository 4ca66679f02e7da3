import { collections, memberSettingsSchema } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createDocumentSubscription } from './core/createSubscription';

export const memberSettingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMemberSettings: build.query(
      createDocumentSubscription({
        schema: memberSettingsSchema,
        getPath: (_argument: undefined, account) =>
          collections.memberSettings.getDocumentPath(account.id),
        isPersisted: true,
      }),
    ),
  }),
});
