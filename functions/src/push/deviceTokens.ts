import {
  accountSchema,
  collections,
  DEFAULT_MEMBER_SETTINGS,
  memberSettingsSchema,
  tokenSettingsSchema,
} from '@clubroom/domain';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { recordDeletions } from '../collections/recordDeletion';
import { parseDocument } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';

type TokenSettings = z.infer<typeof tokenSettingsSchema>;

/** The id derives from `token`, so a device belongs to one member at a time. */
export function getDeviceTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.doc(collections.deviceTokens.getDocumentPath(hashToDocumentId(token)));
}

/** Records the deletion on the accounts, so that a device that still has its token registers it again. */
export async function deleteDeviceTokens(
  firestore: Firestore,
  writer: Transaction | WriteBatch,
  tokens: DocumentSnapshot[],
): Promise<void> {
  const storedTokens = tokens.filter(({ exists }) => exists);
  for (const { ref, updateTime } of storedTokens)
    writer.delete(ref, { lastUpdateTime: updateTime });
  const memberIds = storedTokens.map((token) => String(token.get('memberId')));
  await recordDeletions(writer, firestore, collections.deviceTokens, memberIds);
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
