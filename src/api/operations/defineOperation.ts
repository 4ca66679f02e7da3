import { DomainError } from '@clubroom/domain';
import { getDocFromServer, type DocumentData, type DocumentReference } from 'firebase/firestore';
import type { z } from 'zod';
import type { AppServices } from '../../services/AppServices';
import { toAppError } from '../core/toAppError';
import { withTimeout } from '../core/withTimeout';

/** A member's write to one of their own documents. Repeating `write` must change nothing. */
export interface OperationDefinition<TPayload> {
  /** The payload's stored format. A new field needs a default. */
  schema: z.ZodType<TPayload>;
  getPath: (payload: TPayload, memberId: string) => string;
  /** Operations with the same target are delivered in order. Defaults to `getPath`. */
  getTarget?: (payload: TPayload) => string;
  /** Updates the payload at each attempt. The outbox stores the result before `write` runs. */
  prepare?: (services: AppServices, payload: TPayload, memberId: string) => Promise<TPayload>;
  write: (reference: DocumentReference, payload: TPayload, memberId: string) => Promise<void>;
  /** Detects a lost acknowledgement where the rules deny the repeated write. */
  isApplied?: (document: DocumentData, payload: TPayload) => boolean;
}

/** Infers the payload's type from `schema`. */
export function defineOperation<TPayload>(
  definition: OperationDefinition<NoInfer<TPayload>> & { schema: z.ZodType<TPayload> },
): OperationDefinition<TPayload> {
  return definition;
}

/** Returns the server's copy of `reference`, or null if it is missing or the rules deny the read. */
export async function readStoredDocument(
  reference: DocumentReference,
): Promise<DocumentData | null> {
  try {
    const snapshot = await withTimeout(getDocFromServer(reference));
    if (snapshot.metadata.hasPendingWrites)
      throw new DomainError('unavailable', `${reference.path} has an unacknowledged write`);
    return snapshot.data() ?? null;
  } catch (error) {
    if (toAppError(error).code === 'permission_denied') return null;
    throw error;
  }
}
