import {
  accountSchema,
  collections,
  DEFAULT_MEMBER_SETTINGS,
  memberSettingsSchema,
  tokenSettingsSchema,
} from '@clubroom/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { parseDocument } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';

type TokenSettings = z.infer<typeof tokenSettingsSchema>;

/** The id derives from `token`, so a device belongs to one member at a time. */
export function getDeviceTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.doc(collections.deviceTokens.getDocumentPath(hashToDocumentId(token)));
}

/** Returns null unless the account of `memberId` is active. */
export async function readTokenSettings(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<TokenSettings | null> {
  const [accountSnapshot, settingsSnapshot] = await transaction.getAll(
    firestore.doc(collections.accounts.getDocumentPath(memberId)),
    firestore.doc(collections.memberSettings.getDocumentPath(memberId)),
  );
  const account = parseDocument(accountSnapshot, accountSchema);
  if (account?.status !== 'active') return null;
  const settings = parseDocument(settingsSnapshot, memberSettingsSchema) ?? DEFAULT_MEMBER_SETTINGS;
  return tokenSettingsSchema.parse({ ...settings, groupIds: account.groupIds });
}
