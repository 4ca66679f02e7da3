import { chunk, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readDevices } from '../../../functions/src/push/readDevices';
import { triggerlessContext } from '../../support/triggerlessContext';

test('an audience of three pages yields every token once', async () => {
  const { firestore } = triggerlessContext;
  const groupId = randomUUID();
  const tokens = range(4001).map(() => randomUUID());
  for (const batchTokens of chunk(tokens, 500)) {
    const batch = firestore.batch();
    for (const token of batchTokens) {
      batch.set(firestore.doc(`deviceTokens/${token}`), {
        token,
        memberId: token,
        platform: 'ios',
        groupIds: [groupId],
      });
    }
    await batch.commit();
  }

  const recipients = { memberIds: null, groupIds: [groupId], excludedMemberIds: [] };
  const devices = await readDevices(firestore, recipients, null);

  expect(devices.map(({ token }) => token)).toEqual(tokens.sort());
});
