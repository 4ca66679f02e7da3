import { MINUTE_MS } from '@clubroom/domain';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { createTestGroup, createTestMembers } from '../../support/admin';

const SPAM_TEXTS = [
  'Bargain prices, this week only!',
  'Last chance, message me now!',
  'Did I mention the bargain prices?',
  'Two for the price of one!',
  'Free delivery!',
  'Everything must go!',
];

/** Creates a hidden group in whose chat `spammer` has just sent six messages. */
export async function createSpammedGroup() {
  const [admin, moderator, spammer, member] = await createTestMembers(
    ['Ivy', 'Mei', 'Sam', 'Ada'].map((name) => ({ displayName: `${name} Example` })),
  );
  const group = await createTestGroup({
    name: 'Reading Room',
    visibility: 'hidden',
    admins: [admin],
    moderators: [moderator],
    members: [spammer, member],
  });
  await writeMessages(
    SPAM_TEXTS.map((text, index) =>
      buildMessage({
        channelId: group.id,
        senderId: spammer.id,
        text,
        createdAt: Date.now() - (SPAM_TEXTS.length - index) * MINUTE_MS,
      }),
    ),
  );
  return { admin, moderator, spammer, member, group, path: `/chats/${group.id}` };
}
