import { collections, MINUTE_MS } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { toTimestamp } from '../core/documents';
import type { FunctionsServices } from '../core/FunctionsContext';
import { classifyMailFailure } from '../mail/classifyMailFailure';

/** An instance stores an unchanged outcome at most this often, so a push costs no write of its own. */
const RECORD_INTERVAL_MS = 5 * MINUTE_MS;

type Monitor = <T>(
  request: Promise<T>,
  isSuccess: (outcome: PromiseSettledResult<T>) => boolean,
) => Promise<T>;

function createMonitor(firestore: Firestore, name: 'mail' | 'push'): Monitor {
  const reference = firestore.doc(collections.serviceStatuses.getDocumentPath(name));
  let lastRecord = { field: '', recordedAt: 0 };
  return async (request, isSuccess) => {
    const [outcome] = await Promise.allSettled([request]);
    const field = isSuccess(outcome) ? 'succeededAt' : 'failedAt';
    const nowMs = Date.now();
    if (field !== lastRecord.field || nowMs - lastRecord.recordedAt >= RECORD_INTERVAL_MS) {
      lastRecord = { field, recordedAt: nowMs };
      await reference
        .set({ [field]: toTimestamp(nowMs) }, { merge: true })
        .catch((error: unknown) => warn(`service status not stored: name=${name}`, error));
    }
    return request;
  };
}

/** Returns `services` with the outcomes of mail and pushes recorded in `serviceStatuses`. */
export function monitorServices(
  firestore: Firestore,
  services: FunctionsServices,
): FunctionsServices {
  const { mailSender, pushSender } = services;
  const monitorMail = createMonitor(firestore, 'mail');
  const monitorPush = createMonitor(firestore, 'push');
  return {
    ...services,
    mailSender: {
      // A server that refuses one address still works.
      send: (mail) =>
        monitorMail(
          mailSender.send(mail),
          (outcome) =>
            outcome.status === 'fulfilled' || classifyMailFailure(outcome.reason) === 'refused',
        ),
      // Only a failure is recorded: a server that accepts the login may still refuse mail.
      verifyConnection: () => {
        const request = mailSender.verifyConnection();
        return request.catch(() => monitorMail(request, () => false));
      },
    },
    pushSender: {
      send: (notifications) =>
        monitorPush(
          pushSender.send(notifications),
          (outcome) => outcome.status === 'fulfilled' && outcome.value.failedTokens.length === 0,
        ),
    },
  };
}
