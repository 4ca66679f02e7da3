import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { collections, storedCodeSchema, type StoredCode } from '@clubroom/domain';
import {
  FieldPath,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { parseDocument } from '../../core/documents';
import { hashToDocumentId } from '../../core/hashToDocumentId';

const EMAIL_CODE_PURPOSES = ['signIn', 'deletion', 'emailChange'] as const;

export type EmailCodePurpose = (typeof EMAIL_CODE_PURPOSES)[number];

export interface CodeIdentity {
  email: string;
  purpose: EmailCodePurpose;
}

export function getCodeReference(
  firestore: Firestore,
  { email, purpose }: CodeIdentity,
): DocumentReference {
  return firestore.doc(collections.signInCodes.getDocumentPath(purpose, hashToDocumentId(email)));
}

/** Uses scrypt, because all 10^8 codes could be tried against a fast hash in seconds. */
export function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
}

/** The TTL policy can delete a document a day after its `expiresAt`. */
export function parseUnexpiredCode(snapshot: DocumentSnapshot | undefined): StoredCode | null {
  const storedCode = parseDocument(snapshot, storedCodeSchema);
  return storedCode && storedCode.expiresAt > Date.now() ? storedCode : null;
}

/** Returns true unless a request with another `idempotencyKey` has redeemed `storedCode`. */
export function isRedeemable({ redemption }: StoredCode, idempotencyKey?: string): boolean {
  return redemption === null || redemption.idempotencyKey === idempotencyKey;
}

/** Returns the address that received the link with `secret`, or null unless it is redeemable. */
export async function findLinkEmail(
  firestore: Firestore,
  purpose: EmailCodePurpose,
  secret: string,
  idempotencyKey?: string,
): Promise<string | null> {
  const { docs } = await firestore
    .collection(collections.signInCodes.getPath())
    .where(new FieldPath('linkExpiries', hashToDocumentId(secret)), '>', Timestamp.now())
    .get();
  const storedCode = parseUnexpiredCode(docs[0]);
  if (!storedCode?.email || !isRedeemable(storedCode, idempotencyKey)) return null;
  const { email } = storedCode;
  return docs[0]?.id === getCodeReference(firestore, { email, purpose }).id ? email : null;
}

export async function deleteEmailCodes(firestore: Firestore, email: string): Promise<void> {
  await Promise.all(
    EMAIL_CODE_PURPOSES.map((purpose) => getCodeReference(firestore, { email, purpose }).delete()),
  );
}
