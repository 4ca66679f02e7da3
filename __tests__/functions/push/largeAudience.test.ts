import { chunk, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readRecipients } from '../../../functions/src/push/readRecipients';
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

  const recipients = await readRecipients(firestore, {
    audience: { groupId },
    kind: 'groupMessages',
    actorId: null,
    groupId,
    target: { type: 'channel', id: groupId },
    collapseId: randomUUID(),
    createText: () => ({ title: '', body: '' }),
  });

  expect(recipients.map(({ token }) => token)).toEqual(tokens.sort());
});
