import { collections, profileFieldsSchema, profileValuesSchema } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createDocumentSubscription } from './core/createSubscription';

export const profilesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getProfileFields: build.query(
      createDocumentSubscription({
        schema: profileFieldsSchema,
        getPath: () => collections.profileFields.getDocumentPath(),
        isPersisted: true,
      }),
    ),
    getOwnValues: build.query(
      createDocumentSubscription({
        schema: profileValuesSchema,
        getPath: (_argument: undefined, { id }) => collections.profileValues.getDocumentPath(id),
        isPersisted: true,
      }),
    ),
  }),
});
