import {
  collections,
  contentSchema,
  DomainError,
  isPollClosed,
  SECOND_MS,
  timestampSchema,
  toEpochMs,
  type Poll,
  type PollTally,
} from '@clubroom/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { recountField, type Recount } from '../aggregates/updateAggregate';
import { readAccessibleContent } from '../content/readAccessibleContent';
import { countWrite } from '../content/writeRateLimit';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument, type DocumentChange } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

/** A vote that the rules accept just before `closesAt` commits after it. */
export const VOTE_COMMIT_MARGIN_MS = 3 * SECOND_MS;
const SAMPLE_VOTER_COUNT = 3;
const TALLY_FIELD = 'pollTally';

export async function countVotes(
  { firestore, path }: DocumentReference,
  poll: Poll,
): Promise<Recount> {
  const votes = firestore
    .collection(collections.pollVotes.getPath())
    .where('documentPath', '==', path);
  const [sample, total, ...optionResults] = await Promise.all([
    poll.isAnonymous ? null : votes.limit(SAMPLE_VOTER_COUNT).get(),
    votes.count().get(),
    ...poll.options.map((_option, index) =>
      votes.where('optionIndexes', 'array-contains', index).count().get(),
    ),
  ]);
  const value: PollTally = {
    voteCounts: optionResults.map((result) => result.data().count),
    voterCount: total.data().count,
    sampleVoterIds: sample?.docs.map((vote) => String(vote.get('memberId'))) ?? [],
  };
  return { value, results: [sample ?? total, total, ...optionResults] };
}

/** A vote in an anonymous poll leaves no trace on its post or message, not even a time. */
export async function handleVoteWrite(
  { firestore }: FunctionsContext,
  { before, after }: DocumentChange,
): Promise<void> {
  const vote = after.exists ? after : before;
  if (after.exists) {
    const writtenAt = timestampSchema.parse(after.updateTime);
    await countWrite(firestore, {
      memberId: String(vote.get('memberId')),
      kind: 'vote',
      writtenAt,
    });
  }
  const reference = firestore.doc(String(vote.get('documentPath')));
  await recountField(TALLY_FIELD, reference, after.updateTime, (target) => {
    const poll = parseDocument(target, contentSchema)?.poll;
    return poll && !poll.isAnonymous ? countVotes(reference, poll) : null;
  });
}

/** The result is final: a recount after the deletion of a member would reveal their vote. */
export const publishPollResult: CallableHandler<'publishPollResult'> = async (
  context,
  { caller, input: { documentPath } },
) => {
  const record = await readAccessibleContent(context, caller, documentPath);
  if (!record?.content.poll)
    throw new DomainError('not_found', `poll not found: documentPath=${documentPath}`);
  const reference = context.firestore.doc(documentPath);
  await recountField(TALLY_FIELD, reference, undefined, (target) => {
    const { poll, pollTally } = parseDocument(target, contentSchema) ?? {};
    // The rules close the poll by Firestore's clock, not by this process's.
    const cutoffMs = toEpochMs(target.readTime) - VOTE_COMMIT_MARGIN_MS;
    const isDue = poll && !pollTally && isPollClosed({ poll }, cutoffMs);
    return isDue ? countVotes(reference, poll) : null;
  });
};
