import {
  collections,
  rosterEntrySchema,
  type Brand,
  type Mailing,
  type RosterEntry,
} from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { logMailFailure } from '../core/logMailFailure';
import type { Mail } from '../services/MailSender';
import { classifyMailFailure, type MailFailure } from './classifyMailFailure';
import { createMail } from './createMail';

export interface MailAttempt {
  entryId: string;
  outcome: 'sent' | 'skipped' | MailFailure;
  /** The address that was tried. */
  email?: string;
}

async function attemptDelivery(
  context: FunctionsContext,
  brand: Brand,
  mailing: Mailing,
  entry: RosterEntry,
): Promise<MailAttempt['outcome']> {
  let mail: Mail | null = null;
  try {
    mail = await createMail(context, brand, mailing, entry);
    if (mail === null) return 'skipped';
    await context.mailSender.send(mail);
    return 'sent';
  } catch (error) {
    logMailFailure(`a mail of mailingId=${mailing.id}`, entry.email, error);
    return mail === null ? 'deferred' : classifyMailFailure(error);
  }
}

/** Mails the current addresses of `entryIds` concurrently. One failure loses no other outcome. */
export async function attemptDeliveries(
  context: FunctionsContext,
  brand: Brand,
  mailing: Mailing,
  entryIds: string[],
): Promise<MailAttempt[]> {
  const { firestore } = context;
  const snapshots = await firestore.getAll(
    ...entryIds.map((id) => firestore.doc(collections.rosterEntries.getDocumentPath(id))),
  );
  return Promise.all(
    snapshots.map(async (snapshot): Promise<MailAttempt> => {
      const entry = parseDocument(snapshot, rosterEntrySchema);
      if (entry === null || mailing.isStopped) return { entryId: snapshot.id, outcome: 'skipped' };
      const outcome = await attemptDelivery(context, brand, mailing, entry);
      return { entryId: entry.id, email: entry.email, outcome };
    }),
  );
}
