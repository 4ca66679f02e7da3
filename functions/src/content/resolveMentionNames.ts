import {
  collections,
  EVERYONE_MENTION_ID,
  listMentionedMemberIds,
  memberDocumentSchema,
  resolveMentions,
} from '@clubroom/domain';
import { readDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

export const FORMER_MEMBER_NAME = 'Former member';

/** Returns `text` with the current name in place of each mention token. */
export async function resolveMentionNames(
  { firestore }: Pick<FunctionsContext, 'firestore'>,
  text: string,
): Promise<string> {
  const paths = listMentionedMemberIds(text).map((id) => collections.members.getDocumentPath(id));
  const members = await readDocuments(firestore, paths, memberDocumentSchema);
  return resolveMentions(text, (memberId) => {
    if (memberId === EVERYONE_MENTION_ID) return 'everyone';
    const member = members.find(({ id }) => id === memberId);
    return member && member.status !== 'deleted' ? member.displayName : FORMER_MEMBER_NAME;
  });
}
