import { z } from 'zod';

export const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏'] as const;

/** Exactly one of the three ids names the content. */
export const reactionSchema = z.object({
  postId: z.string().optional(),
  commentId: z.string().optional(),
  messageId: z.string().optional(),
  memberId: z.string(),
  emoji: z.enum(REACTION_EMOJIS),
});

export const reactionCountsSchema = z.record(z.string(), z.number());

export type Reaction = z.infer<typeof reactionSchema>;
export type ReactionEmoji = Reaction['emoji'];
type ReactionCounts = z.infer<typeof reactionCountsSchema>;

/** Builds `reactionCounts` from `getCount`, without the emojis whose count is not positive. */
export function createReactionCounts(
  getCount: (emoji: ReactionEmoji, index: number) => number,
): ReactionCounts {
  const entries = REACTION_EMOJIS.map((emoji, index) => [emoji, getCount(emoji, index)] as const);
  return Object.fromEntries(entries.filter(([, count]) => count > 0));
}

/** Returns `counts` after one member changes their reaction from `previousEmoji` to `nextEmoji`. */
export function applyReactionChange(
  counts: ReactionCounts,
  previousEmoji: ReactionEmoji | null,
  nextEmoji: ReactionEmoji | null,
): ReactionCounts {
  return createReactionCounts(
    (emoji) => (counts[emoji] ?? 0) - Number(emoji === previousEmoji) + Number(emoji === nextEmoji),
  );
}
