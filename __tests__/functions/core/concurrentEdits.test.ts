import { randomUUID } from 'node:crypto';
import { collections } from '@clubroom/domain';
import { pick } from 'es-toolkit';
import { buildEventFields } from '../../builders/event';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import { callAs } from '../groups/groupHelpers';

/** `save` sends `changes` from a form that was opened on the document's initial state. */
interface EditedDocument {
  path: string;
  save: (changes: object) => Promise<unknown>;
}

const createAdmin = () => createTestMember({ isOrganizationAdmin: true });

async function createEditedGroup(): Promise<EditedDocument> {
  const admin = await createTestMember();
  const group = await createTestGroup({ admins: [admin] });
  const baseline = pick(group, ['name', 'description']);
  return {
    path: collections.groups.getDocumentPath(group.id),
    save: (changes) =>
      callAs(admin, 'updateGroup', { groupId: group.id, ...baseline, ...changes, baseline }),
  };
}

async function createEditedEvent(): Promise<EditedDocument> {
  const admin = await createAdmin();
  const eventId = randomUUID();
  const baseline = buildEventFields();
  const save = (changes: object) =>
    callAs(admin, 'saveEvent', { eventId, fields: { ...baseline, ...changes }, baseline });
  await callAs(admin, 'saveEvent', { eventId, fields: baseline });
  return { path: collections.events.getDocumentPath(eventId), save };
}

async function createEditedProfile(): Promise<EditedDocument> {
  const member = await createTestMember();
  const baseline = pick(member, ['displayName', 'photoUrl', 'bio', 'joinYear']);
  return {
    path: collections.members.getDocumentPath(member.id),
    save: (changes) => callAs(member, 'saveProfile', { ...baseline, ...changes, baseline }),
  };
}

async function createEditedRosterEntry(): Promise<EditedDocument> {
  const admin = await createAdmin();
  const baseline = { email: admin.email, name: null, memberSince: null, membershipNumber: null };
  return {
    path: collections.rosterEntries.getDocumentPath(admin.id),
    save: (changes) =>
      callAs(admin, 'saveRosterEntry', { entryId: admin.id, ...baseline, ...changes, baseline }),
  };
}

test.each([
  ['a group', createEditedGroup, 'name', 'description'],
  ['an event', createEditedEvent, 'title', 'description'],
  ['a profile', createEditedProfile, 'displayName', 'bio'],
  ['a roster entry', createEditedRosterEntry, 'name', 'membershipNumber'],
])(
  'two edits of %s merge across fields and conflict within one',
  async (_description, createDocument, firstField, secondField) => {
    const { path, save } = await createDocument();
    const firstEdit = { [firstField]: 'First edit' };
    const secondEdit = { [secondField]: randomUUID() };
    await save(firstEdit);
    await save(firstEdit);
    await save(secondEdit);
    await expectErrorCode(save({ [firstField]: 'Other edit' }), 'edit_conflict');

    const snapshot = await adminFirestore.doc(path).get();
    expect(snapshot.data()).toMatchObject({ ...firstEdit, ...secondEdit });
  },
);

test('two edits of an event conflict if together they put its end before its start', async () => {
  const { save } = await createEditedEvent();
  const { date } = buildEventFields().start;
  await save({ start: { date, time: '20:30' } });
  await expectErrorCode(save({ end: { date, time: '20:00' } }), 'edit_conflict');
});

test('a roster addition that is repeated with a corrected address stores one entry', async () => {
  const admin = await createAdmin();
  const name = randomUUID();
  const input = { entryId: null, idempotencyKey: randomUUID(), name };
  const emails = [`typo-${name}@example.org`, `${name}@example.org`, `${name}@example.org`];
  for (const email of emails) {
    await callAs(admin, 'saveRosterEntry', {
      ...input,
      email,
      memberSince: null,
      membershipNumber: null,
    });
  }

  const entries = adminFirestore.collection(collections.rosterEntries.getPath());
  const { docs } = await entries.where('name', '==', name).get();
  expect(docs.map((entry) => entry.get('email'))).toEqual([emails[1]]);
});
