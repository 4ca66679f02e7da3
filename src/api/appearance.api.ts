import { appearanceSchema, collections } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';

export const appearanceApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAppearance: build.query(
      createDocumentSubscription({
        schema: appearanceSchema,
        getPath: (_argument: undefined) => collections.appearance.getDocumentPath(),
        isPersisted: true,
      }),
    ),
    saveAppearance: build.mutation(createCallableMutation('saveAppearance')),
  }),
});
