import {
  channelSchema,
  collections,
  contactDetailsSchema,
  getEventAuthorId,
  getReportedContentType,
  isChannelParticipant,
  isReportable,
  listFilledFields,
  memberDocumentSchema,
  type Account,
  type Member,
  type Report,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { readAccessibleContent } from '../content/readAccessibleContent';
import { createPhotoAttachment, toReportedVersion } from '../content/toReportedVersion';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readVisibleEvent } from '../events/readEvent';
import { readVisibleValues } from '../profiles/profileQueries';

export interface ContentCopy extends Pick<
  Report,
  'authorId' | 'text' | 'attachments' | 'uploaderIds' | 'isContentDeleted'
> {
  /** Set for a group's post, comment, message or event. */
  groupId?: string | null;
}

/** Returns the texts that `reporter` sees on the profile of `member`, one per line. */
async function readProfileText(
  { firestore }: FunctionsContext,
  reporter: Account,
  member: Member,
): Promise<string> {
  const [{ fields, values }, contactsSnapshot] = await Promise.all([
    readVisibleValues(firestore, reporter, member.id),
    firestore.doc(collections.contactDetails.getDocumentPath(member.id)).get(),
  ]);
  const fieldLines = listFilledFields(fields, values).map(
    ({ field, labels }) => `${field.label}: ${labels.join(', ')}`,
  );
  const contacts = parseDocument(contactsSnapshot, contactDetailsSchema);
  const contactLines = contacts ? Object.values(contacts) : [];
  return compact([member.displayName, member.bio, ...fieldLines, ...contactLines]).join('\n');
}

async function readChatNameCopy(
  { firestore }: FunctionsContext,
  reporter: Account,
  documentPath: string,
): Promise<ContentCopy | null> {
  const channel = parseDocument(await firestore.doc(documentPath).get(), channelSchema);
  if (!channel?.name || !channel.namedBy || !isChannelParticipant(reporter, channel.id))
    return null;
  return {
    authorId: channel.namedBy,
    text: channel.name,
    attachments: [],
    isContentDeleted: false,
  };
}

async function readEventCopy(
  { firestore }: FunctionsContext,
  reporter: Account,
  documentPath: string,
): Promise<ContentCopy | null> {
  const event = await readVisibleEvent(firestore, reporter, firestore.doc(documentPath).id);
  if (event === null) return null;
  const cover = event.cover && createPhotoAttachment(event.id, event.cover.url, 'cover.jpg');
  return {
    authorId: getEventAuthorId(event),
    groupId: event.groupId,
    text: compact([event.title, event.location, event.onlineUrl, event.description]).join('\n'),
    attachments: compact([cover, ...event.attachments]),
    uploaderIds: event.uploaderIds,
    isContentDeleted: false,
  };
}

/** Returns null unless `reporter` can read and report what `documentPath` names. */
export async function readContentCopy(
  context: FunctionsContext,
  reporter: Account,
  documentPath: string,
): Promise<ContentCopy | null> {
  const contentType = getReportedContentType(documentPath);
  if (contentType === 'event') return readEventCopy(context, reporter, documentPath);
  if (contentType === 'chat') return readChatNameCopy(context, reporter, documentPath);
  if (contentType !== 'profile') {
    const record = await readAccessibleContent(context, reporter, documentPath);
    if (record === null || !isReportable(record.content, Date.now())) return null;
    const { authorId, groupId, content } = record;
    const isContentDeleted = content.deletedAt !== null;
    return { ...toReportedVersion(content), authorId, groupId, isContentDeleted };
  }
  const snapshot = await context.firestore.doc(documentPath).get();
  const member = parseDocument(snapshot, memberDocumentSchema);
  if (!member || member.status === 'deleted') return null;
  return {
    authorId: member.id,
    text: await readProfileText(context, reporter, member),
    attachments: member.photoUrl
      ? [createPhotoAttachment(member.id, member.photoUrl, 'profile.jpg')]
      : [],
    isContentDeleted: false,
  };
}
