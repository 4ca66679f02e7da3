import { collections, mailSettingsSchema } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';

export const mailApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMailSettings: build.query(
      createDocumentSubscription({
        schema: mailSettingsSchema,
        getPath: (_argument: undefined) => collections.mailSettings.getDocumentPath(),
        isPersisted: true,
      }),
    ),
    setMailEnabled: build.mutation(createCallableMutation('setMailEnabled')),
  }),
});
