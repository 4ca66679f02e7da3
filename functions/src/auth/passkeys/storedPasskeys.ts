import { MAX_PASSKEYS_PER_MEMBER, passkeySummarySchema } from '@clubroom/domain';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hashToDocumentId } from '../../core/hashToDocumentId';

export const storedPasskeySchema = passkeySummarySchema.extend({
  memberId: z.string(),
  credentialId: z.string(),
  /** The COSE key, base64url-encoded. */
  publicKey: z.string(),
  counter: z.number(),
});

export function getPasskeyReference(firestore: Firestore, credentialId: string): DocumentReference {
  return firestore.doc(`passkeys/${hashToDocumentId(credentialId)}`);
}

export function queryPasskeys(firestore: Firestore, memberId: string): Query {
  return firestore
    .collection('passkeys')
    .where('memberId', '==', memberId)
    .limit(MAX_PASSKEYS_PER_MEMBER);
}
