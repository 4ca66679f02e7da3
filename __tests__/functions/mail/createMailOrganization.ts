import { HOUR_MS } from '@clubroom/domain';
import { mapKeys, range } from 'es-toolkit';
import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { deriveDocumentId } from '../../../functions/src/core/deriveDocumentId';
import type { MailLimits } from '../../../functions/src/core/FunctionsContext';
import { sendInvitations } from '../../../functions/src/invitations/sendInvitations';
import type { Mail } from '../../../functions/src/services/MailSender';
import { buildAccount } from '../../builders/account';
import { buildRosterFields } from '../../builders/rosterEntry';
import { functionsContext } from '../../support/admin';

const apps: App[] = [];

beforeEach(() => {
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => Promise.all(apps.map((app) => getFirestore(app).terminate())));

export function createRecipientError(response: string) {
  return Object.assign(new Error(response), { command: 'RCPT TO', response });
}

/** Creates an empty project without triggers, because the queue and its limits are global. */
export function createMailOrganization(limits: Partial<MailLimits> = {}) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  apps.push(app);
  const firestore = getFirestore(app);
  const caller = buildAccount({ isOrganizationAdmin: true });
  const mails: (Mail & { sentAt: number })[] = [];
  /** Rejects to refuse a mail. */
  const acceptMail = jest.fn((_mail: Mail): unknown => undefined);
  const config = functionsContext.getConfig();
  const context = {
    ...functionsContext,
    firestore,
    getConfig: () => ({ ...config, mailLimits: { ...config.mailLimits, ...limits } }),
    mailSender: {
      verifyConnection: () => Promise.resolve(),
      send: async (mail: Mail) => {
        await acceptMail(mail);
        mails.push({ ...mail, sentAt: Date.now() });
      },
    },
  };

  async function addEntries(entryCount: number, overrides = {}) {
    const batch = firestore.batch();
    const entries = range(entryCount).map(() => {
      const id = randomUUID();
      const fields = { ...buildRosterFields(), memberId: null, ...overrides };
      batch.set(firestore.doc(`rosterEntries/${id}`), { ...fields, updatedAt: new Date() });
      return { ...fields, id };
    });
    await batch.commit();
    return entries;
  }

  /** Returns the id of the mailing. */
  async function enqueueInvitations(overrides = {}) {
    const input = {
      type: 'invitation',
      message: 'Do join us',
      idempotencyKey: randomUUID(),
      ...overrides,
    };
    await sendInvitations(context, { input, caller });
    return deriveDocumentId(caller.id, input.idempotencyKey);
  }

  async function readCounts(mailingId: string) {
    return (await firestore.doc(`mailings/${mailingId}`).get()).get('counts');
  }

  /** Moves the queue's times back, because gRPC computes its deadlines from the real clock. */
  async function backdateQueue(durationMs: number) {
    const shiftTime = (time: Timestamp) => new Date(time.toMillis() - durationMs);
    const state = await firestore.doc('organizationSettings/mailQueue').get();
    const { lease, hourlyCounts } = state.data()!;
    await state.ref.update({
      lease: lease && { ...lease, expiresAt: shiftTime(lease.expiresAt) },
      hourlyCounts: mapKeys(
        hourlyCounts,
        (_count, hour) => Number(hour) - Math.floor(durationMs / HOUR_MS),
      ),
    });
    const deferredQuery = firestore
      .collection('mailDeliveries')
      .where('nextAttemptAt', '>', new Date());
    for (const delivery of (await deferredQuery.get()).docs)
      await delivery.ref.update({ nextAttemptAt: shiftTime(delivery.get('nextAttemptAt')) });
    for (const mail of mails) mail.sentAt -= durationMs;
  }

  return {
    context,
    firestore,
    caller,
    mails,
    acceptMail,
    addEntries,
    enqueueInvitations,
    readCounts,
    backdateQueue,
  };
}
