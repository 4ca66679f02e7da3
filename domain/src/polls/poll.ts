import { z } from 'zod';
import { timestampSchema } from '../time';

export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 10;
export const MAX_POLL_OPTION_LENGTH = 100;

/** Part of a post or message, whose text is the question. Fixed at publication. */
export const pollSchema = z.object({
  options: z.array(z.string()),
  /** Null for text options. Otherwise each is `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` in this zone. */
  timezone: z.string().nullable(),
  isMultipleChoice: z.boolean(),
  /** Only its voter reads a vote, and no tally is stored before `closesAt`. */
  isAnonymous: z.boolean(),
  closesAt: timestampSchema.nullable(),
});

export const pollTallySchema = z.object({
  /** By option index. */
  voteCounts: z.array(z.number()),
  voterCount: z.number(),
  /** The voters whose avatars stand beside the count. Empty for an anonymous poll. */
  sampleVoterIds: z.array(z.string()),
});

export const pollVoteSchema = z.object({
  /** Of the post or message. Its id alone is ambiguous, because its author chooses it. */
  documentPath: z.string(),
  memberId: z.string(),
  optionIndexes: z.array(z.number()),
});

export type Poll = z.infer<typeof pollSchema>;
export type PollTally = z.infer<typeof pollTallySchema>;

interface PollContent {
  poll: Poll;
  pollTally?: PollTally;
}

/** Returns the part of a vote's id that names the poll. firestore.rules derives the same. */
export function getPollId(documentPath: string): string {
  return documentPath.replace(/\//g, '_');
}

/** An anonymous poll's tally proves that it has closed, also to a device whose clock is behind. */
export function isPollClosed({ poll, pollTally }: PollContent, nowMs: number): boolean {
  return (poll.closesAt ?? Infinity) <= nowMs || (poll.isAnonymous && pollTally !== undefined);
}

/** Returns the vote after a press on `optionIndex`. An empty result withdraws the vote. */
export function toggleVoteOption(
  { isMultipleChoice }: Poll,
  optionIndexes: readonly number[],
  optionIndex: number,
): number[] {
  if (optionIndexes.includes(optionIndex))
    return optionIndexes.filter((index) => index !== optionIndex);
  return isMultipleChoice ? [...optionIndexes, optionIndex] : [optionIndex];
}

/** Returns the tally after one member's vote changes from `previousIndexes` to `optionIndexes`. */
export function applyVoteChange(
  { poll, pollTally }: PollContent,
  previousIndexes: readonly number[],
  optionIndexes: readonly number[],
): PollTally {
  const updateCount = (count = 0, wasCounted: boolean, isCounted: boolean): number =>
    Math.max(count - Number(wasCounted), 0) + Number(isCounted);
  const { voteCounts, voterCount, sampleVoterIds = [] } = pollTally ?? {};
  return {
    voteCounts: poll.options.map((_option, index) =>
      updateCount(
        voteCounts?.[index],
        previousIndexes.includes(index),
        optionIndexes.includes(index),
      ),
    ),
    voterCount: updateCount(voterCount, previousIndexes.length > 0, optionIndexes.length > 0),
    sampleVoterIds,
  };
}

/** Returns the options with the most votes: several in a tie, and none before the first vote. */
export function listLeadingOptions({ poll, pollTally }: PollContent): string[] {
  const voteCounts = pollTally?.voteCounts ?? [];
  const maxCount = Math.max(1, ...voteCounts);
  return poll.options.filter((_option, index) => voteCounts[index] === maxCount);
}

/** Returns `text` followed by the options of `poll`, for a copy that holds only text. */
export function appendPollOptions({ text, poll }: { text: string; poll?: Poll | null }): string {
  return [text, ...(poll?.options.map((option) => `• ${option}`) ?? [])].join('\n');
}
