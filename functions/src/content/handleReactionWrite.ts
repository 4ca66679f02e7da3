import { collections, timestampSchema } from '@clubroom/domain';
import { aggregates } from '../aggregates/aggregates';
import { updateAggregate } from '../aggregates/updateAggregate';
import type { DocumentChange } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendReactionNotification } from '../notifications/contentNotifications';
import { readContent } from './readContent';
import { countWrite } from './writeRateLimit';

const CONTENT_KINDS = ['post', 'comment', 'message'] as const;

/** Applies a reaction to a post, comment or message. Safe to run twice and out of order. */
export async function handleReactionWrite(
  context: FunctionsContext,
  change: DocumentChange,
): Promise<void> {
  const { before, after } = change;
  const reaction = after.exists ? after : before;
  const kind = CONTENT_KINDS.find((name) => reaction.get(`${name}Id`) !== undefined);
  if (kind === undefined) return;
  const memberId = String(reaction.get('memberId'));
  if (after.exists) {
    const writtenAt = timestampSchema.parse(after.updateTime);
    await countWrite(context.firestore, { memberId, kind: 'reaction', writtenAt });
  }
  await updateAggregate(aggregates[`${kind}ReactionCounts`], change);
  // A late event must not report a reaction that was withdrawn, or deleted with its member.
  if (before.exists || !(await reaction.ref.get()).exists) return;

  const { path } = (reaction.ref.parent.parent ?? context.firestore)
    .collection(collections[`${kind}s`].id)
    .doc(String(reaction.get(`${kind}Id`)));
  const record = await readContent(context, path);
  if (record && record.authorId !== memberId)
    await sendReactionNotification(context, record, memberId);
}
