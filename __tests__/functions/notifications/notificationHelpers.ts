import {
  collections,
  type GroupVisibility,
  type MemberSettingsChanges,
  type Post,
} from '@clubroom/domain';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { scheduledJobs } from '../../../functions/src/scheduledJobs';
import { buildPost } from '../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
} from '../../support/admin';
import { storeMessage } from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes, setPushFailure } from '../../support/devServer';

interface GroupOptions {
  visibility?: GroupVisibility;
  settings?: MemberSettingsChanges;
}

/** Creates a group whose admin `actor`, an organization admin too, notifies the device of `member`. */
export async function createNotifiedGroup({ visibility = 'public', settings }: GroupOptions = {}) {
  const [actor, member] = await Promise.all([
    createTestMember({ displayName: 'Ben Sample', isOrganizationAdmin: true }),
    createTestMember(),
  ]);
  const group = await createTestGroup({ visibility, admins: [actor], members: [member] });
  if (settings) {
    await adminFirestore.doc(collections.memberSettings.getDocumentPath(member.id)).set(settings);
  }
  return {
    actor,
    member,
    group,
    token: await registerTestDevice(member),
    sendMessage: (text = 'Route is up') =>
      storeMessage({ channelId: group.id, senderId: actor.id, text }),
    publishPost: async (overrides: Partial<Post> = {}) => {
      const post = buildPost({ authorId: actor.id, groupId: group.id, text: 'Post', ...overrides });
      await storeFeedContent([post]);
      return post;
    },
    blockActor: () =>
      adminFirestore
        .doc(collections.blocks.getDocumentPath(member.id, actor.id))
        .set({ memberId: member.id, blockedMemberId: actor.id }),
    attendEvent: (eventId: string) =>
      adminFirestore
        .doc(collections.rsvps.getDocumentPath(eventId, member.id))
        .set({ eventId, memberId: member.id, status: 'going' }),
  };
}

export async function readPushBodies(token: string) {
  await waitForTriggers();
  return (await readPushes(token)).map(({ body }) => body);
}

/** Runs `operation` and its triggers while every push to `token` fails. */
export async function runDuringOutage<T>(token: string, operation: () => Promise<T>) {
  await setPushFailure(token, true);
  try {
    const result = await operation();
    await waitForTriggers();
    return result;
  } finally {
    await setPushFailure(token, false);
  }
}

export async function runRetryJob() {
  await waitForTriggers();
  await scheduledJobs.retryNotifications?.run(functionsContext);
}
