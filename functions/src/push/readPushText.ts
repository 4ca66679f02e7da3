import {
  collections,
  groupSchema,
  memberDocumentSchema,
  truncateText,
  type NotificationKind,
} from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { PushRequest, PushText } from './PushRequest';

/** In code points. Title and body together stay far below the 4 KB payload limit. */
const MAX_PUSH_TEXT_LENGTH = 180;

export function isMessageKind(kind: NotificationKind): boolean {
  return kind === 'directMessages' || kind === 'groupMessages';
}

export function getGenericBody(kind: NotificationKind): string {
  return isMessageKind(kind) ? 'New message' : 'There is something new for you';
}

/** Resolves the names for `createText`. A hidden or missing group gets a generic text. */
export async function readPushText(
  { firestore, getConfig }: FunctionsContext,
  { kind, actorId, groupId, createText }: PushRequest,
): Promise<PushText> {
  const [actorSnapshot, groupSnapshot] = await Promise.all([
    actorId === null
      ? undefined
      : firestore.doc(collections.members.getDocumentPath(actorId)).get(),
    groupId === null ? undefined : firestore.doc(collections.groups.getDocumentPath(groupId)).get(),
  ]);
  const group = parseDocument(groupSnapshot, groupSchema);
  if (groupId !== null && (group === null || group.visibility === 'hidden')) {
    return { title: getConfig().organizationName, body: getGenericBody(kind) };
  }
  const actor = parseDocument(actorSnapshot, memberDocumentSchema);
  const { title, body } = createText({
    actorName: actor?.status === 'deleted' ? 'Former member' : (actor?.displayName ?? ''),
    groupName: group?.name ?? '',
  });
  return {
    title: truncateText(title, MAX_PUSH_TEXT_LENGTH),
    body: truncateText(body, MAX_PUSH_TEXT_LENGTH),
  };
}
