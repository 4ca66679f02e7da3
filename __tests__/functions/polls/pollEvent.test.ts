import { randomUUID } from 'node:crypto';
import { buildEventFields } from '../../builders/event';
import { createInteractionScenario } from '../interactions/createInteractionScenario';

test('two organizers create one event from a poll, and only its creator can repeat the call', async () => {
  const { admin, peer, group, pollPath, call, readData } = await createInteractionScenario();
  const groupId = group.id;
  await call(admin, 'manageGroupMembers', { groupId, action: 'promote', memberIds: [peer.id] });
  const input = { groupId, pollPath, fields: buildEventFields() };
  await call(admin, 'saveEvent', { ...input, eventId: randomUUID(), groupId: null });
  expect(await readData(pollPath)).not.toHaveProperty('pollEventId');

  const eventIds = [randomUUID(), randomUUID()];
  const saveEvents = () =>
    Promise.all(
      [admin, peer].map((organizer, index) =>
        call(organizer, 'saveEvent', { ...input, eventId: eventIds[index] }).then(
          () => eventIds[index],
          (error) => error.details.code,
        ),
      ),
    );
  const results = await saveEvents();
  const { pollEventId } = (await readData(pollPath))!;
  expect(new Set(results)).toEqual(new Set([pollEventId, 'poll_event_exists']));
  expect(await saveEvents()).toEqual(results);
});
