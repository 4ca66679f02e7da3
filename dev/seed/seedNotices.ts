import {
  canMailRosterEntry,
  collections,
  MINUTE_MS,
  postSchema,
  type MailStatus,
  type Post,
} from '@clubroom/domain';
import { countBy, sortBy } from 'es-toolkit';
import { parseDocuments } from '../../functions/src/core/documents';
import { getNewsTitle } from '../../functions/src/mailNotifications/mailedContent';
import { readRoster } from '../../functions/src/roster/rosterQueries';
import { adminFirestore } from '../emulators/adminContext';
import { TEST_LOGIN_IDS } from '../testLogins/testLogins';
import { writeDocuments, type DocumentEntry } from './writeDocuments';

function getMailStatus(entryIndex: number): MailStatus {
  return entryIndex % 15 === 3 ? 'refused' : 'sent';
}

/** Stores the finished mailing of `post`. Most people have confirmed, but no test login has. */
async function storeNotice(post: Post): Promise<void> {
  const { id: postId, authorId } = post;
  const entries = sortBy(await readRoster(adminFirestore), ['email']).filter(canMailRosterEntry);
  const updatedAt = new Date(post.createdAt);
  const times = { createdAt: updatedAt, updatedAt };
  const counts = countBy([...entries.keys()], getMailStatus);
  const documents: DocumentEntry[] = [
    [
      collections.officialNotices.getDocumentPath(postId),
      { title: getNewsTitle(post), mailingIds: [postId], ...times },
    ],
    [
      collections.mailings.getDocumentPath(postId),
      {
        type: 'officialNotice',
        parameters: { postId },
        actorId: authorId,
        entryIds: null,
        lastEntryId: null,
        isListed: true,
        isStopped: false,
        counts: { pending: 0, skipped: 0, sent: counts.sent, refused: counts.refused },
        ...times,
      },
    ],
  ];
  for (const [index, { id: entryId, memberId }] of entries.entries()) {
    documents.push([
      collections.mailDeliveries.getDocumentPath(postId, entryId),
      {
        mailingId: postId,
        entryId,
        status: getMailStatus(index),
        deferralCount: 0,
        nextAttemptAt: null,
        updatedAt,
      },
    ]);
    if (memberId !== authorId && (index % 3 === 0 || TEST_LOGIN_IDS.includes(memberId ?? '')))
      continue;
    documents.push([
      collections.noticeConfirmations.getDocumentPath(postId, memberId ?? entryId),
      {
        postId,
        ...(memberId ? { memberId, source: 'app' } : { entryId, source: 'mail' }),
        confirmedAt: new Date(post.createdAt + (index % 90) * MINUTE_MS),
      },
    ]);
  }
  await writeDocuments(documents);
}

export async function seedNotices(): Promise<void> {
  const posts = adminFirestore.collection(collections.posts.getPath());
  const { docs } = await posts.where('isOfficialNotice', '==', true).get();
  for (const post of parseDocuments(docs, postSchema)) await storeNotice(post);
}
