import {
  collections,
  groupReportSchema,
  reportSchema,
  type CallableInput,
  type ReportStatus,
} from '@clubroom/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { toTimestamp } from './core/documents';
import { getAdminGrant } from './core/grants';
import { patchRoster, setSuspended } from './roster.api';

/** As open reports are resolved, later ones move into this window. */
const REPORT_QUEUE_SIZE = 100;

export const reportsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReports: build.query(
      createQuerySubscription({
        schema: reportSchema,
        getPath: () => collections.reports.getPath(),
        getQueries: (reports, status: ReportStatus, account) => [
          query(
            reports,
            where('authorId', '!=', account.id),
            ...(status === 'open'
              ? [where('resolvedAt', '==', null), orderBy('createdAt')]
              : [where('resolvedAt', '>', toTimestamp(0)), orderBy('resolvedAt', 'desc')]),
            limit(REPORT_QUEUE_SIZE),
          ),
        ],
        getRequiredGrant: () => getAdminGrant(null),
      }),
    ),
    listGroupReports: build.query(
      createQuerySubscription({
        schema: groupReportSchema,
        getPath: () => collections.groupReports.getPath(),
        getQueries: (reports, { groupId }: { groupId: string }, account) => [
          query(
            reports,
            where('groupId', '==', groupId),
            where('authorId', '!=', account.id),
            orderBy('createdAt'),
            limit(REPORT_QUEUE_SIZE),
          ),
        ],
        getRequiredGrant: ({ groupId }) => getAdminGrant(groupId),
      }),
    ),
    resolveGroupReport: build.mutation(createCallableMutation('resolveGroupReport')),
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
