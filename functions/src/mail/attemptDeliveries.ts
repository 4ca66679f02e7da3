import {
  canMailRosterEntry,
  collections,
  rosterEntrySchema,
  type Brand,
  type Mailing,
  type MailingParameters,
  type MailingType,
  type RosterEntry,
} from '@clubroom/domain';
import { renderMail } from '../brand/renderMail';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { logMailFailure } from '../core/logMailFailure';
import { classifyMailFailure, type MailFailure } from './classifyMailFailure';
import { mailingCatalog } from './mailingCatalog';
import type { MailingContent, MailingInput } from './MailingDefinition';

export interface MailAttempt {
  entryId: string;
  outcome: 'sent' | 'skipped' | MailFailure;
  /** The address that was tried. */
  email?: string;
}

async function createContent<TType extends MailingType>(
  type: TType,
  input: MailingInput<TType>,
): Promise<MailingContent | null> {
  const { context, entry } = input;
  const account = entry.memberId
    ? await context.firestore.doc(collections.accounts.getDocumentPath(entry.memberId)).get()
    : null;
  const isSuspended = account?.get('status') === 'suspended';
  return canMailRosterEntry({ ...entry, isSuspended })
    ? mailingCatalog[type].createContent(input)
    : null;
}

async function attemptDelivery(
  context: FunctionsContext,
  brand: Brand,
  mailing: Mailing,
  entry: RosterEntry,
): Promise<MailAttempt['outcome']> {
  const config = context.getConfig();
  const parameters = mailing.parameters as MailingParameters<MailingType>;
  let content: MailingContent | null = null;
  try {
    content = await createContent(mailing.type, { context, brand, parameters, entry });
    if (content === null) return 'skipped';
    const mail = renderMail(config, brand, { ...content, to: entry.email });
    await context.mailSender.send({ ...mail, replyTo: config.supportEmail });
    return 'sent';
  } catch (error) {
    logMailFailure(`a mail of mailingId=${mailing.id}`, entry.email, error);
    return content === null ? 'deferred' : classifyMailFailure(error);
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
