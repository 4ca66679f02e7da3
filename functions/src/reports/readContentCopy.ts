import {
  canManageEvent,
  channelSchema,
  collections,
  contactDetailsSchema,
  eventMessageSchema,
  getEventAuthorId,
  getReportedContentType,
  isChannelParticipant,
  isReportable,
  listFilledFields,
  MAX_EVENT_MESSAGE_COUNT,
  memberDocumentSchema,
  rsvpSchema,
  type Account,
  type Member,
  type OrganizationEvent,
  type Report,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readAccessibleContent } from '../content/readAccessibleContent';
import { createPhotoAttachment, toReportedVersion } from '../content/toReportedVersion';
import { parseDocument, parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readVisibleEvent } from '../events/readEvent';
import { readVisibleValues } from '../profiles/profileQueries';
import { queryByEvent } from '../rsvps/queryByEvent';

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

/** Returns the organizers' messages that `reporter` sees on `event`, newest first. */
async function readEventMessageLines(
  firestore: Firestore,
  reporter: Account,
  event: OrganizationEvent,
): Promise<string[]> {
  const rsvpPath = collections.rsvps.getDocumentPath(event.id, reporter.id);
  const rsvp = parseDocument(await firestore.doc(rsvpPath).get(), rsvpSchema);
  if ((rsvp?.status ?? 'no') === 'no' && !canManageEvent(reporter, event)) return [];
  const { docs } = await queryByEvent(firestore, collections.eventMessages, event.id)
    .orderBy('createdAt', 'desc')
    .limit(MAX_EVENT_MESSAGE_COUNT)
    .get();
  return parseDocuments(docs, eventMessageSchema).map(({ authorId, text }) => {
    const attribution = authorId === getEventAuthorId(event) ? '' : ' from another organizer';
    return `Message to attendees${attribution}: ${text}`;
  });
}

async function readEventCopy(
  { firestore }: FunctionsContext,
  reporter: Account,
  documentPath: string,
): Promise<ContentCopy | null> {
  const event = await readVisibleEvent(firestore, reporter, firestore.doc(documentPath).id);
  if (event === null) return null;
  const { title, location, onlineUrl, description } = event;
  const messageLines = await readEventMessageLines(firestore, reporter, event);
  const cover = event.cover && createPhotoAttachment(event.id, event.cover.url, 'cover.jpg');
  return {
    authorId: getEventAuthorId(event),
    groupId: event.groupId,
    text: compact([title, location, onlineUrl, description, ...messageLines]).join('\n'),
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
