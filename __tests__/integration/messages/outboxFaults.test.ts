import { getDirectChannelId, MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { SimpleFaker } from '@faker-js/faker';
import { countBy, range } from 'es-toolkit';
import { createTestMember, createTestMembers, endpoints } from '../../support/admin';
import { waitUntil } from '../../support/waitUntil';
import { readStoredTexts, startDevice } from './startDevice';
import { startFaultProxy } from './startFaultProxy';

const MESSAGE_COUNT = Number(process.env.OUTBOX_FAULT_MESSAGE_COUNT ?? 40);
const SEED = Number(process.env.OUTBOX_FAULT_SEED ?? 1);
const MAX_BACKLOG_COUNT = 6;
/** Every 20 messages get these events, in an order that depends on the seed. */
const EVENT_CYCLE = [
  'dropRequest',
  'dropRequest',
  'dropAcknowledgement',
  'dropAcknowledgement',
  'reconnect',
  'restart',
  'restartBeforeAcknowledgement',
  ...range(13).map(() => 'none' as const),
] as const;

test(
  `${MESSAGE_COUNT} messages over a faulty connection: none lost, duplicated or reordered (seed ${SEED})`,
  async () => {
    const { helpers, number } = new SimpleFaker({ seed: SEED });
    const sender = await createTestMember();
    const channels = (await createTestMembers([{}, {}, {}])).map(({ id }) => ({
      id: getDirectChannelId(sender.id, id),
      expectedTexts: [] as string[],
    }));
    const events = range(0, MESSAGE_COUNT, EVENT_CYCLE.length)
      .flatMap(() => helpers.shuffle(EVENT_CYCLE))
      .slice(0, MESSAGE_COUNT);
    const proxy = await startFaultProxy(endpoints.ports.firestore);
    let device = await startDevice(sender, { firestorePort: proxy.port });

    for (const [index, event] of events.entries()) {
      const text = `<message ${index}>`;
      const channel = helpers.arrayElement(channels);
      if (event === 'dropRequest' || event === 'dropAcknowledgement')
        proxy.scheduleFault(text, event);
      if (event === 'restartBeforeAcknowledgement')
        proxy.scheduleFault(text, 'dropAcknowledgement');
      if (event === 'reconnect') device.setOnline(false);

      channel.expectedTexts.push(text);
      await device.sendText(channel.id, text);

      if (event === 'reconnect') device.setOnline(true);
      if (event === 'restartBeforeAcknowledgement') await waitUntil(() => proxy.hasFired(text));
      if (event.startsWith('restart')) {
        await device.terminateApp();
        device = await startDevice(sender, { firestorePort: proxy.port, storage: device.storage });
      }
      const backlogCount = number.int({ min: 2, max: MAX_BACKLOG_COUNT });
      await waitUntil(() => device.listUnsent().length <= backlogCount, MINUTE_MS);
    }
    await waitUntil(
      async () => !(await device.storage.getAllKeys()).some((key) => key.includes('/outbox/')),
      MINUTE_MS,
    );

    for (const { id, expectedTexts } of channels)
      expect(await readStoredTexts(id)).toEqual(expectedTexts);
    const eventCounts = countBy(events, (event) => event);
    expect(countBy(proxy.firedFaults, (fault) => fault)).toEqual({
      dropRequest: eventCounts.dropRequest,
      dropAcknowledgement: eventCounts.dropAcknowledgement,
      dropAcknowledgement: eventCounts.restartBeforeAcknowledgement,
    });
  },
  2 * MINUTE_MS + MESSAGE_COUNT * SECOND_MS,
);
