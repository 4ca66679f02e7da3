import { hashToDocumentId } from './hashToDocumentId';

/**
 * Returns the same UUID for every call with which `actorId` repeats one creation. Accepting the id
 * itself from the client would let a caller probe for documents, such as hidden groups.
 */
export function deriveDocumentId(actorId: string, idempotencyKey: string): string {
  return hashToDocumentId(`${actorId}_${idempotencyKey}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}
