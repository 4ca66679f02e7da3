import { DAY_MS } from '@clubroom/domain';
import { once, range, sortBy } from 'es-toolkit';
import { FieldValue, Filter } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { enqueueOperation } from '../../../src/store/outbox/outboxActions';
import { buildInboxEntry } from '../../builders/inboxEntry';
import { writeDocuments } from '../../support/admin';
import type { Scenario } from './createScenario';
import { readDocuments, readInbox, readMessages, type ListCase } from './listCases';
import { pickElement, type Actions } from './serverActions';
import type { TestDevice } from './TestDevice';

/** More changes than a replica reads after an absence. */
const OVERFLOW_COUNT = 510;

/** What the member does on `device`, and what happens to it. */
export function createDeviceActions(
  { member, blockedMember, permanentGroup, directChannelId, readAccount }: Scenario,
  device: TestDevice,
  lists: ListCase[],
): Actions {
  const enqueue = (type, payload) => device.app.store.dispatch(enqueueOperation({ type, payload }));
  const pickChannelId = async (value: number) =>
    pickElement([directChannelId, ...(await readAccount()).groupIds], value);
  const isBitSet = (value: number, index: number) => ((value >> (index % 30)) & 1) === 1;
  let isBlocked = false;

  return {
    sendOwnMessage: async (value) =>
      enqueue('createContent', {
        id: randomUUID(),
        destination: { kind: 'message', channelId: await pickChannelId(value), replyToId: null },
        text: 'Own message',
        attachments: [],
      }),
    changePreferences: async (value) => {
      for (const channelId of [directChannelId, ...(await readAccount()).groupIds])
        await enqueue('setChatArchived', { channelId, archived: true });
      await enqueue('setChatPinned', { channelId: await pickChannelId(value), isPinned: true });
    },
    toggleBlock: () => {
      isBlocked = !isBlocked;
      return enqueue('setMemberBlocked', { blockedMemberId: blockedMember.id, isBlocked });
    },
    setRsvp: async (value) => {
      const { groupIds } = await readAccount();
      const events = await readDocuments('events', Filter.where('groupId', 'in', groupIds));
      const eventId = pickElement(sortBy(events, ['startsAt']), value).id;
      await enqueue('setRsvp', { eventId, status: 'going', guestCount: 0 });
    },
    markInboxRead: async (value) => {
      const { id: entryId, createdAt } = pickElement(await readInbox(member), value) ?? {};
      if (entryId) await enqueue('markInboxRead', { entryId, createdAt, includesOlder: true });
    },
    changeOpenLists: (value) =>
      lists.forEach((list, index) =>
        isBitSet(value, index) ? device.openList(list) : device.closeList(list),
      ),
    openAnchor: async (value) => {
      const channelId = permanentGroup.id;
      const { id, createdAt } = pickElement(await readMessages(channelId), value);
      const argument = { channelId, anchor: { id, createdAt } };
      device.openList({
        name: 'listMessages',
        argument,
        readExpected: () => readMessages(channelId),
      });
    },
    loadPages: () => device.loadPages(),
    disconnect: () => device.setOnline(false),
    reconnect: () => device.setOnline(true),
    restart: () => device.restartApp(),
    evictEntries: (value) =>
      device.restartApp((_key, index) => isBitSet(value, index) && isBitSet(value, index + 7)),
    // Inbox entries fire no trigger.
    overflowChanges: once(() => {
      device.setOnline(false);
      const entries = range(OVERFLOW_COUNT).map((index) => {
        const { id, ...entry } = buildInboxEntry({ memberId: member.id, isRead: index % 20 > 0 });
        const createdAt = new Date(Date.now() - DAY_MS + index);
        return [
          `inboxEntries/${id}`,
          { ...entry, createdAt, updatedAt: FieldValue.serverTimestamp() },
        ];
      });
      return writeDocuments(entries);
    }),
  };
}
