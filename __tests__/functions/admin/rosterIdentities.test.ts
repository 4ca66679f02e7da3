import { DAY_MS, REMOVED_ENTRY_RETENTION_DAYS, type RosterFields } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { deleteExpiredDocuments } from '../../../functions/src/collections/deleteDocuments';
import { buildRosterFields } from '../../builders/rosterEntry';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { createUniqueName } from '../../support/createUniqueName';
import { createAdmin, createCaller } from './adminHelpers';

let admin: Awaited<ReturnType<typeof createAdmin>>;

beforeAll(async () => {
  admin = await createAdmin();
});

async function saveAndRemoveEntry(fields: Partial<RosterFields>, entryId: string | null = null) {
  const entry = await admin.call('saveRosterEntry', { ...buildRosterFields(fields), entryId });
  await admin.call('removeRosterEntries', { entryIds: [entry.id] });
  return entry;
}

test('an entry is found by its id or its member, with the current status', async () => {
  const { id, email } = await createTestMember();
  await admin.call('suspendMembers', { memberIds: [id] });
  for (const key of [{ entryId: id }, { memberId: id }]) {
    expect(await admin.call('getRosterEntry', key)).toMatchObject({ email, isSuspended: true });
  }
  expect(await admin.call('getRosterEntry', { memberId: randomUUID() })).toBeNull();
});

test('the audit entries of a removed entry resolve to its name until the retention ends', async () => {
  const { id, name, email } = await saveAndRemoveEntry({ name: 'Ada Sample' });
  const { docs } = await adminFirestore
    .collection('auditEntries')
    .where('rosterEntryId', '==', id)
    .get();
  expect(docs.map((entry) => entry.get('action')).sort()).toEqual([
    'roster_entry_added',
    'roster_entry_removed',
  ]);
  const keys = [{ entryId: id }];
  expect(await admin.call('listRosterIdentities', { keys })).toEqual([{ id, name, email }]);

  const removedAt = new Date(Date.now() - (REMOVED_ENTRY_RETENTION_DAYS + 1) * DAY_MS);
  await adminFirestore.doc(`removedRosterEntries/${id}`).update({ removedAt });
  await deleteExpiredDocuments(functionsContext);
  expect(await admin.call('listRosterIdentities', { keys })).toEqual([]);
});

test("a member's deletion erases each removed entry with their id, address or name", async () => {
  const member = await createCaller();
  const { id, email } = member;
  const name = createUniqueName('Ada');
  await member.call('requestDeletion', { shouldDeleteContent: false });
  const ownEntry = await saveAndRemoveEntry({ name, email }, id);
  const memberKey = { memberId: id };
  expect(await admin.call('listRosterIdentities', { keys: [memberKey] })).toEqual([
    { id, name, email },
  ]);
  const entries = [
    ownEntry,
    await saveAndRemoveEntry({ email }),
    await saveAndRemoveEntry({ name }),
    await saveAndRemoveEntry({ name: 'Tom Tester' }),
  ];

  await admin.call('completeDeletion', memberKey);
  const keys = [memberKey, ...entries.map((entry) => ({ entryId: entry.id }))];
  expect(await admin.call('listRosterIdentities', { keys })).toMatchObject([
    { name: 'Tom Tester' },
  ]);
});
