import type { GroupVisibility, ImportGroupOptions, RosterFile } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { applyDueAssignments } from '../../../functions/src/assignments/applyAssignments';
import { buildProfileField } from '../../builders/profileField';
import { buildRosterFields } from '../../builders/rosterEntry';
import { createEmptyOrganization } from '../../support/emptyOrganization';
import { expectErrorCode } from '../../support/expectErrorCode';

type Organization = Awaited<ReturnType<typeof createEmptyOrganization>>;
type Caller = Organization['admin'];

let context: Organization['context'], admin: Caller, signIn: Organization['signIn'];

beforeEach(async () => {
  ({ context, admin, signIn } = await createEmptyOrganization());
});

function createFile(rows: string[], options: Partial<ImportGroupOptions> = {}): RosterFile {
  return {
    text: ['E-mail,Chapter,City', ...rows].join('\n'),
    dateOrder: null,
    mapping: { columnUses: ['email', 'groups', 'field:city'], excludedStatuses: [] },
    groupOptions: {
      visibility: 'hidden',
      adminIds: [admin.id],
      skippedNames: [],
      rowAdmins: [],
      ...options,
    },
  };
}

const importRows = (...rows: string[]) => admin.call('importRoster', createFile(rows));
const addEntry = () => admin.call('saveRosterEntry', { ...buildRosterFields(), entryId: null });
const readGroupIds = async (member: Caller) => (await member.readAccount()).groupIds;

async function completeSetup({ email }: { email: string }) {
  const member = await signIn(email);
  await member.saveProfile();
  return member;
}

async function createGroup(name: string, visibility: GroupVisibility, ...admins: Caller[]) {
  const details = { name, description: '', visibility, adminIds: admins.map(({ id }) => id) };
  return (await admin.call('createGroup', { ...details, idempotencyKey: randomUUID() })).groupId;
}

test('a new group gets the chosen visibility and admins, and a skipped one stays skipped', async () => {
  const chair = await completeSetup(await addEntry());
  const file = createFile(['tom@example.org,Leeds', 'eve@example.org,Other'], {
    adminIds: [chair.id],
    skippedNames: ['Other'],
    rowAdmins: [{ groupName: 'Leeds', rowNumber: 2 }],
  });
  await admin.call('importRoster', file);

  const { docs } = await context.firestore.collection('groups').get();
  expect(docs.map((group) => group.data())).toMatchObject([
    { name: 'Leeds', visibility: 'hidden' },
  ]);
  for (const member of [chair, await completeSetup({ email: 'tom@example.org' })]) {
    expect((await member.readAccount()).adminGroupIds).toEqual([docs[0].id]);
  }
  expect(await admin.call('listAssignableGroups', {})).toEqual([]);
  expect(await admin.call('previewRosterImport', { ...file, groupOptions: null })).toMatchObject({
    changes: [],
    groups: [
      { name: 'Leeds', status: 'matched', isSkipped: false },
      { name: 'Other', status: 'new', isSkipped: true },
    ],
  });
});

test('a later import adds nobody to a hidden group that its importer does not administer', async () => {
  const chair = await completeSetup(await addEntry());
  await admin.call('importRoster', createFile(['tom@example.org,Leeds'], { adminIds: [chair.id] }));

  const file = createFile(['tom@example.org,Leeds', `${admin.email},Leeds`]);
  await admin.call('importRoster', { ...file, groupOptions: null });
  expect(await readGroupIds(admin)).toEqual([]);
  const entries = await admin.call('listRosterEntries', {});
  const entryId = entries.find(({ email }) => email === 'tom@example.org')!.id;
  const fields = buildRosterFields();
  await admin.call('saveRosterEntry', { ...fields, entryId });
  expect(await readGroupIds(await completeSetup(fields))).toEqual([]);
});

test('a preview is the same for a hidden imported group as for a deleted one', async () => {
  const chair = await completeSetup(await addEntry());
  await admin.call('importRoster', createFile(['tom@example.org,Leeds'], { adminIds: [chair.id] }));
  const file = { ...createFile(['eve@example.org,Leeds']), groupOptions: null };
  const preview = await admin.call('previewRosterImport', file);
  expect(preview.groups).toMatchObject([{ status: 'new', isSkipped: true }]);

  const [groupId] = await readGroupIds(chair);
  await chair.call('deleteGroup', { groupId, typedName: 'Leeds' });
  expect(await admin.call('previewRosterImport', file)).toEqual(preview);
});

test('an import adds a member at once, but never to a group that they left', async () => {
  const member = await completeSetup(await addEntry());
  const groupId = await createGroup('Choir', 'public', admin);
  await member.call('joinGroup', { groupId });
  await member.call('leaveGroup', { groupId });

  await importRows(`${member.email},Choir|Leeds`);
  const groupIds = await readGroupIds(member);
  expect(groupIds).toEqual([expect.not.stringContaining(groupId)]);
  await member.call('leaveGroup', { groupId: groupIds[0] });
  expect(await importRows(`${member.email},Choir|Leeds`)).toMatchObject({ changedCount: 0 });
  expect(await readGroupIds(member)).toEqual([]);
});

test('profile setup notifies only of an admin role, and a later import of every addition', async () => {
  async function readNotificationTypes({ id }: Caller) {
    const queue = context.firestore.collection('queuedNotifications');
    const { docs } = await queue.where('memberIds', 'array-contains', id).get();
    return docs.map((notification): unknown => notification.get('type'));
  }
  const file = createFile(['tom@example.org,Leeds', 'eve@example.org,Leeds'], {
    rowAdmins: [{ groupName: 'Leeds', rowNumber: 2 }],
  });
  await admin.call('importRoster', file);

  const chair = await completeSetup({ email: 'tom@example.org' });
  const member = await completeSetup({ email: 'eve@example.org' });
  expect(await readNotificationTypes(chair)).toEqual(['adminAssigned']);
  expect(await readGroupIds(member)).toHaveLength(1);
  expect(await readNotificationTypes(member)).toEqual([]);

  await importRows('eve@example.org,Leeds|York');
  expect(await readNotificationTypes(member)).toEqual(['memberAdded']);
});

test('a suspended member joins when they are reinstated', async () => {
  const member = await completeSetup(await addEntry());
  await admin.call('suspendMembers', { memberIds: [member.id] });
  await importRows(`${member.email},Leeds`);
  expect(await readGroupIds(member)).toEqual([]);
  await admin.call('reinstateMember', { memberId: member.id });
  expect(await readGroupIds(member)).toHaveLength(1);
});

test('a later import replaces an accepted value, and neither an edited nor a cleared one', async () => {
  const emails = ['accepted', 'edited', 'cleared'].map((name) => `${name}@example.org`);
  await importRows(...emails.map((email) => `${email},,York`));
  const [accepted, edited, cleared] = await Promise.all(emails.map(signIn));
  await accepted.saveProfile({ city: ['York'] });
  await edited.saveProfile({ city: ['Hull'] });
  await cleared.saveProfile();

  await importRows(...emails.map((email) => `${email},,Hull`));
  await importRows(...emails.map((email) => `${email},,Bath`));
  const shard = await context.firestore.doc('fieldShards/city_0').get();
  expect(JSON.parse(shard.get('entries'))).toEqual({
    [accepted.id]: ['Bath'],
    [edited.id]: ['Hull'],
  });
});

test('the schedule completes a setup that was interrupted, with the fields that admins edit', async () => {
  const field = buildProfileField({ id: 'city', editor: 'admins' });
  await admin.call('saveProfileField', { fieldId: field.id, field });
  await importRows('tom@example.org,Leeds,York');
  const member = await signIn('tom@example.org');
  const runTransaction = context.firestore.runTransaction.bind(context.firestore);
  const spy = jest.spyOn(context.firestore, 'runTransaction').mockImplementation(async (update) => {
    if ((await member.readAccount()).status === 'active') throw new Error('interrupted');
    return runTransaction(update);
  });
  await expect(member.saveProfile()).rejects.toThrow('interrupted');
  spy.mockRestore();

  await applyDueAssignments(context);
  expect(await admin.call('getMemberDetails', { memberId: member.id })).toEqual({
    values: { city: ['York'] },
    groupIds: await readGroupIds(admin),
  });
});

test('an entry gets groups and roles until its profile exists', async () => {
  const entry = await addEntry();
  const entryId = entry.id;
  await importRows(`${entry.email},Leeds`);
  const [leeds] = await admin.call('listEntryGroups', { entryId });
  const groupId = await createGroup('Board', 'hidden', admin);
  await admin.call('setEntryGroupRole', { entryId, groupId, role: 'moderator' });
  await admin.call('setEntryGroupRole', { entryId, groupId: leeds.id, role: null });
  await importRows(`${entry.email},Leeds`);

  expect(await (await completeSetup(entry)).readAccount()).toMatchObject({
    groupIds: [groupId],
    moderatorGroupIds: [groupId],
  });
  await expectErrorCode(
    admin.call('setEntryGroupRole', { entryId, groupId, role: 'admin' }),
    'profile_exists',
  );
});

test('an organization admin assigns nothing that only a group’s admins may', async () => {
  const [chair, { id: entryId }] = [await completeSetup(await addEntry()), await addEntry()];
  for (const [visibility, role, code] of [
    ['public', 'admin', 'permission_denied'],
    ['request', 'member', 'permission_denied'],
    ['hidden', 'member', 'not_found'],
  ] as const) {
    const groupId = await createGroup('Board', visibility, chair);
    await expectErrorCode(admin.call('setEntryGroupRole', { entryId, groupId, role }), code);
    if (visibility === 'public') continue;
    await expectErrorCode(admin.call('setGroupDefault', { groupId, isDefault: true }), code);
  }
});

test('an assignment to a private group ends with its admin’s role or the entry’s address', async () => {
  const chair = await completeSetup(await addEntry());
  const groupId = await createGroup('Board', 'hidden', admin, chair);
  const [movedEntry, lateEntry] = [await addEntry(), await addEntry()];
  for (const { id: entryId } of [movedEntry, lateEntry]) {
    await admin.call('setEntryGroupRole', { entryId, groupId, role: 'member' });
  }

  const fields = buildRosterFields();
  await admin.call('saveRosterEntry', { ...fields, entryId: movedEntry.id });
  expect(await readGroupIds(await completeSetup(fields))).toEqual([]);
  await chair.call('manageGroupMembers', { groupId, action: 'remove', memberIds: [admin.id] });
  const lateMember = await signIn(lateEntry.email);
  expect((await lateMember.call('getProfileDefaults', {})).prefill?.groupNames).toEqual([]);
  expect(await readGroupIds(await completeSetup(lateEntry))).toEqual([]);
});

test.each([
  ['hidden', []],
  ['request', ['Leeds']],
] as const)(
  'after its importer’s removal, a %s group’s assignment gives %j',
  async (visibility, expectedNames) => {
    const chair = await completeSetup(await addEntry());
    const adminIds = [admin.id, chair.id];
    await admin.call(
      'importRoster',
      createFile(['tom@example.org,Leeds'], { visibility, adminIds }),
    );
    const [groupId] = await readGroupIds(chair);
    await chair.call('manageGroupMembers', { groupId, action: 'remove', memberIds: [admin.id] });

    const member = await signIn('tom@example.org');
    expect((await member.call('getProfileDefaults', {})).prefill?.groupNames).toEqual(
      expectedNames,
    );
    await member.saveProfile();
    expect(await readGroupIds(member)).toHaveLength(expectedNames.length);
  },
);

test('the assignment callables deny a group admin who is no organization admin', async () => {
  const [chair, { id: entryId }] = [await completeSetup(await addEntry()), await addEntry()];
  const groupId = await createGroup('Choir', 'public', chair);
  for (const [name, input] of [
    ['listAssignableGroups', {}],
    ['listEntryGroups', { entryId }],
    ['setEntryGroupRole', { entryId, groupId, role: 'member' }],
    ['setGroupDefault', { groupId, isDefault: true }],
  ] as const) {
    await expectErrorCode(chair.call(name, input), 'permission_denied');
  }
});

test('an organization admin neither lists nor withdraws an assignment to another’s hidden group', async () => {
  const [chair, { id: entryId, email }] = [await completeSetup(await addEntry()), await addEntry()];
  await admin.call('importRoster', createFile([`${email},Leeds`], { adminIds: [chair.id] }));
  const [groupId] = await readGroupIds(chair);

  expect(await admin.call('listEntryGroups', { entryId })).toEqual([]);
  await expectErrorCode(
    admin.call('setEntryGroupRole', { entryId, groupId, role: null }),
    'not_found',
  );
  await expectErrorCode(admin.call('setGroupDefault', { groupId, isDefault: false }), 'not_found');
  expect(await readGroupIds(await completeSetup({ email }))).toEqual([groupId]);
});

test('not even its own admin makes a hidden group a default group', async () => {
  const groupId = await createGroup('Board', 'hidden', admin);
  await expectErrorCode(
    admin.call('setGroupDefault', { groupId, isDefault: true }),
    'invalid_input',
  );
});

test('a default group takes in each new member, until its visibility is narrowed', async () => {
  const earlierMember = await completeSetup(await addEntry());
  const groupId = await createGroup('Lounge', 'public', admin);
  await admin.call('setGroupDefault', { groupId, isDefault: true });
  await earlierMember.saveProfile();
  expect(await readGroupIds(earlierMember)).toEqual([]);
  const newMember = await signIn((await addEntry()).email);
  expect((await newMember.call('getProfileDefaults', {})).prefill?.groupNames).toEqual(['Lounge']);
  await newMember.saveProfile();
  expect(await readGroupIds(newMember)).toEqual([groupId]);

  await admin.call('updateGroup', { groupId, visibilityChange: { from: 'public', to: 'request' } });
  expect(await readGroupIds(await completeSetup(await addEntry()))).toEqual([]);
});

test('removing an entry deletes its assignments', async () => {
  const { id, email } = await addEntry();
  await importRows(`${email},Leeds,York`);
  await admin.call('removeRosterEntries', { entryIds: [id] });
  expect((await context.firestore.collection('rosterAssignments').get()).empty).toBe(true);
});
