import { collections, getDirectChannelId, MINUTE_MS } from '@clubroom/domain';
import { SimpleFaker } from '@faker-js/faker';
import { range, sortBy } from 'es-toolkit';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { getOperationPath } from '../../../src/api/operations/operations';
import { selectOutboxEntries, type OutboxEntry } from '../../../src/reducers/outbox.reducer';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, createTestMember, endpoints } from '../../support/admin';
import { createTestChat } from '../../support/chats';
import { createTestEvent } from '../../support/events';
import { createOutboxScenario } from '../../support/outboxScenario';
import { waitUntil } from '../../support/waitUntil';
import { startDevice } from '../messages/startDevice';
import { startFaultProxy } from '../messages/startFaultProxy';

const ROUND_COUNT = Number(process.env.OUTBOX_FAULT_ROUND_COUNT ?? 1);
const SEED = Number(process.env.OUTBOX_FAULT_SEED ?? 1);
/** Every 10 operations get these events, in an order that depends on the seed. */
const EVENT_CYCLE = [
  'dropRequest',
  'dropAcknowledgement',
  'dropAcknowledgement',
  'reconnect',
  'restart',
  'restartBeforeAcknowledgement',
  ...range(4).map(() => 'none' as const),
] as const;

test(
  `every operation passes the SDK and the rules once and in order over a faulty connection (seed ${SEED})`,
  async () => {
    const faker = new SimpleFaker({ seed: SEED });
    const [member, otherMember] = await Promise.all([createTestMember(), createTestMember()]);
    const { id: groupId } = await createTestGroup({ admins: [member] });
    const post = buildPost({ groupId });
    await storeFeedContent([post]);
    // Set after the creation, whose trigger would mail the notice.
    await adminFirestore.doc(`posts/${post.id}`).update({ isOfficialNotice: true });
    const channelId = getDirectChannelId(member.id, otherMember.id);
    const { id: eventId } = await createTestEvent();
    const multiChannelId = await createTestChat([otherMember, member, await createTestMember()]);
    const ids = {
      channelId,
      multiChannelId,
      groupId,
      postId: post.id,
      eventId,
      otherMemberId: otherMember.id,
    };
    const steps = createOutboxScenario(faker, ids, ROUND_COUNT);
    const events = range(0, steps.length, EVENT_CYCLE.length).flatMap(() =>
      faker.helpers.shuffle(EVENT_CYCLE),
    );
    const proxy = await startFaultProxy(endpoints.ports.firestore);
    let device = await startDevice(member, { firestorePort: proxy.port });
    const entries: OutboxEntry[] = [];
    const expectedDocuments = new Map<string, object | null>();

    for (const [index, { runStep, expectedFields }] of steps.entries()) {
      const event = events[index];
      if (event === 'reconnect') device.setOnline(false);
      await runStep(device.store.dispatch, entries);
      const entry = selectOutboxEntries(device.store.getState()).at(-1)!;
      const path = getOperationPath(entry.operation, member.id);
      entries.push(entry);
      expectedDocuments.set(
        path,
        expectedFields && { ...expectedDocuments.get(path), ...expectedFields },
      );

      if (event === 'reconnect') device.setOnline(true);
      const fault = event === 'restartBeforeAcknowledgement' ? 'dropAllResponses' : event;
      if (
        fault === 'dropRequest' ||
        fault === 'dropAcknowledgement' ||
        fault === 'dropAllResponses'
      ) {
        proxy.scheduleFault(path, fault);
        await waitUntil(() => proxy.hasFired(path), MINUTE_MS);
      }
      if (event?.startsWith('restart')) {
        await device.terminateApp();
        device = await startDevice(member, { firestorePort: proxy.port, storage: device.storage });
      }
    }
    await device.waitForDelivery(ROUND_COUNT * MINUTE_MS);

    expect(device.listUnsent()).toEqual([]);
    for (const [path, expectedFields] of expectedDocuments) {
      const fields = (await adminFirestore.doc(path).get()).data() ?? null;
      expect({ path, fields }).toMatchObject({ path, fields: expectedFields });
    }
    for (const [collectionPath, authorField] of [
      [collections.messages.getPath(channelId), 'senderId'],
      [collections.messages.getPath(multiChannelId), 'senderId'],
      [collections.posts.getPath(), 'authorId'],
      [collections.comments.getPath(), 'authorId'],
    ] as const) {
      const { docs } = await adminFirestore
        .collection(collectionPath)
        .where(authorField, '==', member.id)
        .get();
      const oldestFirst = sortBy(docs, [(document) => document.get('createdAt').valueOf()]);
      expect(oldestFirst.map(({ ref }) => ref.path)).toEqual(
        [...expectedDocuments.keys()].filter((path) => path.startsWith(collectionPath)),
      );
    }
  },
  (2 + ROUND_COUNT) * MINUTE_MS,
);
