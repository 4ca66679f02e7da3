import {
  collections,
  MAX_IN_FILTER_SIZE,
  type DigestType,
  type MailingParameters,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { ignoreAlreadyExists } from '../core/documents';
import { enqueueMailing } from '../mail/enqueueMailing';

/** Each batch of mails reads its mailing, so that document stays small. */
const MAX_ENTRIES_PER_MAILING = 1000;

interface DigestRequest<TType extends DigestType> {
  type: TType;
  /** Identifies the run, so that repeating it queues nothing. */
  intervalStartMs: number;
  parameters: MailingParameters<TType>;
  memberIds: string[];
}

export async function enqueueDigest<TType extends DigestType>(
  firestore: Firestore,
  { type, intervalStartMs, parameters, memberIds }: DigestRequest<TType>,
): Promise<void> {
  const roster = firestore.collection(collections.rosterEntries.getPath());
  const allEntryIds: string[] = [];
  for (const ids of chunk(memberIds, MAX_IN_FILTER_SIZE)) {
    const { docs } = await roster.where('memberId', 'in', ids).select().get();
    allEntryIds.push(...docs.map(({ id }) => id));
  }
  const batch = firestore.batch();
  for (const [index, entryIds] of chunk(allEntryIds, MAX_ENTRIES_PER_MAILING).entries()) {
    const id = `${type}_${intervalStartMs}_${index}`;
    enqueueMailing({ firestore }, batch, { id, type, parameters, actorId: null, entryIds });
  }
  await batch.commit().catch(ignoreAlreadyExists);
}
