import {
  collections,
  HOUR_MS,
  serviceHealthSchema,
  serviceStatusSchema,
  type ServiceHealth,
} from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';
import { scheduledJobs } from '../scheduledJobs';

/** Several runs of the schedule. */
const OVERDUE_MARGIN_MS = HOUR_MS;

function getServiceState({
  name,
  succeededAt,
  failedAt,
}: Omit<ServiceHealth, 'state'>): ServiceHealth['state'] {
  if ((failedAt ?? 0) > (succeededAt ?? 0)) return 'failing';
  if (name === 'mail' || name === 'push') return succeededAt === null ? 'unused' : 'working';
  const overdueAt = (succeededAt ?? 0) + scheduledJobs[name].intervalMs + OVERDUE_MARGIN_MS;
  return Date.now() > overdueAt ? 'overdue' : 'working';
}

export const getSystemStatus: CallableHandler<'getSystemStatus'> = ({ firestore }) =>
  Promise.all(
    serviceHealthSchema.shape.name.options.map(async (name) => {
      const snapshot = await firestore.doc(collections.serviceStatuses.getDocumentPath(name)).get();
      const status = { name, ...serviceStatusSchema.parse(snapshot.data() ?? {}) };
      return { ...status, state: getServiceState(status) };
    }),
  );
