import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import {
  collections,
  mailLinkKeySchema,
  rosterEntrySchema,
  type RosterEntry,
} from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { ignoreAlreadyExists, parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

export const MAIL_LINK_PATH_PREFIX = '/mail/';

const KEY_SIZE_BYTES = 32;
const TOKEN_PATTERN =
  /^(?<purpose>[a-z-]+)\/(?<targetId>[\w-]{1,100})\/(?<entryId>[a-z\d-]{1,100})\/(?<expiresAt>\d{1,16})\/(?<signature>[\da-f]{64})$/;

const mailLinkSchema = z.object({
  purpose: z.enum(['unsubscribe', 'confirm-notice']),
  /** What the link acts on, such as a post's id. */
  targetId: z.string(),
  /** In epoch ms. */
  expiresAt: z.coerce.number(),
});

const tokenSchema = mailLinkSchema.extend({ entryId: z.string(), signature: z.string() });

export type MailLink = z.infer<typeof mailLinkSchema> & { entry: RosterEntry };

const cachedKeys = new WeakMap<Firestore, string>();

async function readKey(firestore: Firestore): Promise<string> {
  const reference = firestore.doc(collections.mailLinkKey.getDocumentPath());
  const key =
    cachedKeys.get(firestore) ?? parseDocument(await reference.get(), mailLinkKeySchema)?.key;
  if (key !== undefined) {
    cachedKeys.set(firestore, key);
    return key;
  }
  await reference
    .create({ key: randomBytes(KEY_SIZE_BYTES).toString('hex') })
    .catch(ignoreAlreadyExists);
  return mailLinkKeySchema.parse((await reference.get()).data()).key;
}

function formatClaims({ purpose, targetId, entry, expiresAt }: MailLink): string {
  return [purpose, targetId, entry.id, Math.floor(expiresAt)].join('/');
}

/** Covers the address, so a link stops working when its mailbox no longer belongs to the entry. */
async function signLink(firestore: Firestore, link: MailLink): Promise<Buffer> {
  return createHmac('sha256', await readKey(firestore))
    .update(`${formatClaims(link)}/${link.entry.email}`)
    .digest();
}

/** Returns the URL with which the owner of `link.entry` performs one action without signing in. */
export async function createMailLinkUrl(
  { firestore, getConfig }: FunctionsContext,
  link: MailLink,
): Promise<string> {
  const signature = (await signLink(firestore, link)).toString('hex');
  return `${getConfig().linkBaseUrl}${MAIL_LINK_PATH_PREFIX}${formatClaims(link)}/${signature}`;
}

/** Returns null if `path` is malformed, altered or expired, or if its entry was removed. */
export async function verifyMailLink(firestore: Firestore, path: string): Promise<MailLink | null> {
  const match = TOKEN_PATTERN.exec(path.slice(MAIL_LINK_PATH_PREFIX.length));
  const token = tokenSchema.safeParse({ ...match?.groups }).data;
  if (token === undefined || token.expiresAt <= Date.now()) return null;
  const { entryId, signature, ...claims } = token;
  const entry = parseDocument(
    await firestore.doc(collections.rosterEntries.getDocumentPath(entryId)).get(),
    rosterEntrySchema,
  );
  if (entry === null) return null;
  const link = { ...claims, entry };
  const isAuthentic = timingSafeEqual(
    await signLink(firestore, link),
    Buffer.from(signature, 'hex'),
  );
  return isAuthentic ? link : null;
}
