import { calendarSubscriptionSchema, collections } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';

export const calendarSubscriptionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendarSubscription: build.query(
      createDocumentSubscription({
        schema: calendarSubscriptionSchema,
        getPath: (_argument: undefined, account) =>
          collections.calendarSubscriptions.getDocumentPath(account.id),
        isPersisted: false,
      }),
    ),

    createCalendarSubscription: build.mutation(
      createCallableMutation('createCalendarSubscription'),
    ),
    revokeCalendarSubscription: build.mutation(
      createCallableMutation('revokeCalendarSubscription'),
    ),
  }),
});
