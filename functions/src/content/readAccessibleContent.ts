import { canReadMessage, isGroupMember, type Account } from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import { isVisibleToAllMembers } from './isVisibleToAllMembers';
import { readContent, type ContentRecord } from './readContent';

type Context = Pick<FunctionsContext, 'firestore'>;

/** Mirrors the read conditions of firestore.rules, which the Admin SDK bypasses. */
async function canReadContent(
  { firestore }: Context,
  account: Account,
  record: ContentRecord,
): Promise<boolean> {
  if (record.kind === 'message') return canReadMessage(account, record.content);
  const { groupId } = record;
  if (record.kind === 'comment' && record.thread.isDeleted) return false;
  if (groupId !== null && isGroupMember(account, groupId)) return true;
  return isVisibleToAllMembers(firestore, groupId);
}

/**
 * Reads the post, comment or message at `documentPath` for the active `account`. Missing and
 * forbidden content both return null, so the result does not reveal that hidden content exists.
 */
export async function readAccessibleContent(
  context: Context,
  account: Account,
  documentPath: string,
): Promise<ContentRecord | null> {
  const record = await readContent(context, documentPath);
  return record !== null && (await canReadContent(context, account, record)) ? record : null;
}
