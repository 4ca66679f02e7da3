import { collections, reportSchema, type CallableInput } from '@clubroom/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { getAdminGrant } from './core/grants';
import { patchRoster, setSuspended } from './roster.api';

/** Resolving a report deletes it, so later ones move into this window. */
const REPORT_QUEUE_SIZE = 100;

export const reportsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReports: build.query(
      createQuerySubscription({
        schema: reportSchema,
        getPath: () => collections.reports.getPath(),
        getQueries: (reports, _argument: undefined, account) => [
          query(
            reports,
            where('authorId', '!=', account.id),
            orderBy('createdAt'),
            limit(REPORT_QUEUE_SIZE),
          ),
        ],
        getRequiredGrant: () => getAdminGrant(null),
      }),
    ),
    reportContent: build.mutation(createCallableMutation('reportContent')),
    resolveReport: build.mutation<null, CallableInput<'resolveReport'> & { authorId: string }>({
      ...createCallableMutation('resolveReport'),
      onQueryStarted: ({ authorId, shouldSuspendAuthor }, lifecycle) =>
        patchRoster(lifecycle, (entries) =>
          shouldSuspendAuthor ? setSuspended(entries, [authorId], true) : entries,
        ),
    }),
  }),
});
