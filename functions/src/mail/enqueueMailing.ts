import { collections, type MailingParameters, type MailingType } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

interface MailingRequest<TType extends MailingType> {
  /** The commit fails if a mailing with this id exists. */
  id: string;
  type: TType;
  parameters: MailingParameters<TType>;
  actorId: string | null;
  /** Limits the candidates, which otherwise are the whole roster. */
  entryIds?: string[] | null;
}

/** Queues a mailing in the transaction of its cause. Its trigger lists and mails the recipients. */
export function enqueueMailing<TType extends MailingType>(
  { firestore }: Pick<FunctionsContext, 'firestore'>,
  writer: AtomicWriter,
  { id, entryIds, ...fields }: MailingRequest<TType>,
): void {
  writer.create(firestore.doc(collections.mailings.getDocumentPath(id)), {
    ...fields,
    entryIds: entryIds ? uniq(entryIds).sort() : null,
    lastEntryId: null,
    isListed: false,
    isStopped: false,
    counts: { pending: 0, sent: 0, refused: 0, skipped: 0 },
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
