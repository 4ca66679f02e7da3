import {
  accountSchema,
  DEFAULT_MEMBER_SETTINGS,
  memberSettingsSchema,
  pushDeviceSchema,
} from '@clubroom/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseDocument } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';

/** The fields of a member's account and settings that each of their tokens duplicates. */
export const tokenSettingsSchema = memberSettingsSchema
  .pick({ notificationPreferences: true, isMessagePreviewEnabled: true })
  .extend({ groupIds: z.array(z.string()) });

export const recipientSchema = tokenSettingsSchema
  .omit({ groupIds: true })
  .extend({ ...pushDeviceSchema.shape, memberId: z.string() });

type TokenSettings = z.infer<typeof tokenSettingsSchema>;
export type Recipient = z.infer<typeof recipientSchema>;

/** The id derives from `token`, so a device belongs to one member at a time. */
export function getDeviceTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.doc(`deviceTokens/${hashToDocumentId(token)}`);
}

/** Returns null unless the account of `memberId` is active. */
export async function readTokenSettings(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<TokenSettings | null> {
  const [accountSnapshot, settingsSnapshot] = await transaction.getAll(
    firestore.doc(`accounts/${memberId}`),
    firestore.doc(`memberSettings/${memberId}`),
  );
  const account = parseDocument(accountSnapshot, accountSchema);
  if (account?.status !== 'active') return null;
  const settings = parseDocument(settingsSnapshot, memberSettingsSchema) ?? DEFAULT_MEMBER_SETTINGS;
  return tokenSettingsSchema.parse({ ...settings, groupIds: account.groupIds });
}
