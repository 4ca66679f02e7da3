import {
  COLLECTION_DEFINITIONS,
  MAX_FIELD_TEXT_LENGTH,
  MAX_PROFILE_FIELD_COUNT,
  type CallableInput,
  type ProfileField,
} from '@clubroom/domain';
import { compact, range, uniq } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { buildProfileField } from '../../builders/profileField';
import { adminFirestore, createTestGroup } from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import { resetProfileFields } from '../../support/resetProfileFields';
import { createAdmin, createCaller, readAuditActions, readData } from '../admin/adminHelpers';

type Caller = Awaited<ReturnType<typeof createCaller>>;

let admin: Caller, member: Caller, peer: Caller;

beforeEach(async () => {
  [admin, member, peer] = await Promise.all([createAdmin(), createCaller(), createCaller()]);
});
afterEach(resetProfileFields);

async function saveField(overrides: Partial<ProfileField> = {}) {
  const field = buildProfileField(overrides);
  await admin.call('saveProfileField', { fieldId: field.id, field });
  return field;
}

function saveProfile(changes: Partial<CallableInput<'saveProfile'>>) {
  const profile = { displayName: member.displayName, photoUrl: null, bio: '', joinYear: null };
  return member.call('saveProfile', { ...profile, ...changes });
}

async function readValues(viewer: Caller) {
  return (await viewer.call('getMemberDetails', { memberId: member.id })).values;
}

/** Scans every root collection for `text`, and returns the paths of the documents that hold it. */
async function findStoredPaths(text: string) {
  const rootIds = COLLECTION_DEFINITIONS.filter(({ containerId }) => !containerId).map(
    ({ id }) => id,
  );
  const snapshots = await Promise.all(
    uniq(rootIds).map((id) => adminFirestore.collection(id).get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => JSON.stringify(snapshot.data()).includes(text))
    .map(({ ref }) => ref.path);
}

/** Returns the collections in which the rules let `peer` read `text`. */
async function findExposingCollections(text: string) {
  const reads = (await findStoredPaths(text)).map((path) =>
    getDoc(doc(peer.firestore, path)).then(
      ({ ref }) => ref.parent.id,
      () => null,
    ),
  );
  return compact(await Promise.all(reads));
}

test('an admin renames, adds and orders fields, starting from the defaults', async () => {
  await saveField({ id: 'city', label: 'Town' });
  const { id } = await saveField({ label: 'Chapter' });
  await saveField({ id, label: 'Chapter' });
  await admin.call('orderProfileFields', { fieldIds: [id, 'city'] });

  const { fields } = await readData('profileSettings/fields');
  expect(fields.map(({ label }) => label)).toEqual([
    'Chapter',
    'Town',
    'Job title',
    'Company',
    'Interests',
  ]);
  expect(await readAuditActions(admin.id)).toEqual([
    'profile_field_changed',
    'profile_field_added',
    'profile_fields_ordered',
  ]);
  await expectErrorCode(saveField({ label: 'town' }), 'duplicate_field_label');
  await expectErrorCode(saveField({ id, type: 'tags' }), 'invalid_input');
});

test('a rename from an outdated form does not publish a field that has become private', async () => {
  const baseline = await saveField();
  await saveField({ ...baseline, visibility: 'admins' });
  await admin.call('saveProfileField', {
    fieldId: baseline.id,
    field: { ...baseline, label: 'Renamed' },
    baseline,
  });
  expect((await readData('profileSettings/fields')).fields.at(-1)).toMatchObject({
    label: 'Renamed',
    visibility: 'admins',
  });
});

test('only active fields count against the limit', async () => {
  const fields = range(MAX_PROFILE_FIELD_COUNT).map(() => buildProfileField());
  await adminFirestore.doc('profileSettings/fields').set({ fields });
  const setRetired = (isRetired: boolean) =>
    admin.call('setProfileFieldRetired', { fieldId: fields[0].id, isRetired });

  await expectErrorCode(saveField(), 'too_many_fields');
  await setRetired(true);
  await saveField();
  await expectErrorCode(setRetired(false), 'too_many_fields');
});

test('another member can read a value only while its field is published', async () => {
  const field = await saveField({ visibility: 'admins' });
  const text = randomUUID();
  const values = { [field.id]: [text] };
  const setRetired = (isRetired: boolean) =>
    admin.call('setProfileFieldRetired', { fieldId: field.id, isRetired });
  async function expectPublished(isPublished: boolean) {
    expect(await findExposingCollections(text)).toEqual(isPublished ? ['fieldShards'] : []);
    expect(await readValues(peer)).toEqual(isPublished ? values : {});
  }

  await saveProfile({ valueChanges: values });
  await expectPublished(false);
  expect([await readValues(admin), await readValues(member)]).toEqual([values, values]);
  await saveField({ ...field, visibility: 'members' });
  await expectPublished(true);
  await setRetired(true);
  await expectPublished(false);
  expect(await readValues(admin)).toEqual({});
  await expectErrorCode(saveProfile({ valueChanges: values }), 'profile_field_changed');
  await setRetired(false);
  await expectPublished(true);
  await saveField(field);
  await expectPublished(false);
});

test('only the editor of a field saves it, and a refused save changes nothing', async () => {
  const { id } = await saveField({ editor: 'admins' });
  const saveAsAdmin = (valueChanges: Record<string, string[]>) =>
    admin.call('saveMemberValues', { memberId: member.id, valueChanges });

  await saveAsAdmin({ [id]: ['Fellow'] });
  await saveProfile({ valueChanges: { city: [' York '], interests: ['Rowing', 'rowing'] } });
  await expectErrorCode(saveAsAdmin({ city: ['Leeds'] }), 'profile_field_changed');
  await expectErrorCode(saveProfile({ valueChanges: { [id]: [] } }), 'profile_field_changed');
  const valueChanges = { city: [], company: ['x'.repeat(MAX_FIELD_TEXT_LENGTH + 1)] };
  await expectErrorCode(saveProfile({ bio: 'Changed', valueChanges }), 'too_long');

  expect(await readValues(peer)).toEqual({
    [id]: ['Fellow'],
    city: ['York'],
    interests: ['Rowing'],
  });
  expect((await readData(`members/${member.id}`)).bio).toBe('');
  expect(await readAuditActions(admin.id)).toContain('profile_values_changed');
});

test('a contact detail is in no shard, and is stored only while it is shared', async () => {
  const email = `${randomUUID()}@example.org`;
  await saveProfile({ contactChanges: { email, phone: '020 7946 0123' } });
  expect(await findExposingCollections(email)).toEqual(['contactDetails']);

  await saveProfile({ contactChanges: { email: null } });
  expect(await findStoredPaths(email)).toEqual([]);
  expect((await readData(`contactDetails/${member.id}`)).phone).toBe('020 7946 0123');
});

test('an unlisted member’s values stay out of the shards until they return', async () => {
  const [text, laterText] = [randomUUID(), randomUUID()];
  await saveProfile({ valueChanges: { city: [text] } });
  await member.call('setUnlisted', { isUnlisted: true });
  expect(await findExposingCollections(text)).toEqual([]);

  await saveProfile({ valueChanges: { company: [laterText] } });
  expect(await findExposingCollections(laterText)).toEqual([]);
  expect((await readData(`members/${member.id}`)).isUnlisted).toBe(true);

  await member.call('setUnlisted', { isUnlisted: false });
  expect(await findExposingCollections(laterText)).toEqual(['fieldShards']);
});

test('a profile has the viewer’s own groups and the public ones, also for an admin', async () => {
  const [shared, publicGroup] = [
    await createTestGroup({ admins: [member], members: [peer], visibility: 'hidden' }),
    await createTestGroup({ admins: [member], visibility: 'public' }),
    await createTestGroup({ admins: [member], visibility: 'request' }),
    await createTestGroup({ admins: [member], visibility: 'hidden' }),
  ];
  const input = { memberId: member.id };
  expect((await peer.call('getMemberDetails', input)).groupIds).toEqual([
    shared.id,
    publicGroup.id,
  ]);
  expect((await admin.call('getMemberDetails', input)).groupIds).toEqual([publicGroup.id]);
  expect(await peer.call('countSharedGroups', { memberIds: [member.id, admin.id] })).toEqual({
    [member.id]: 1,
    [admin.id]: 0,
  });
});

test('a report copies the visible fields, and clearing removes what the member entered', async () => {
  const { id } = await saveField({ editor: 'admins', visibility: 'admins' });
  const text = randomUUID();
  await admin.call('saveMemberValues', { memberId: member.id, valueChanges: { [id]: ['Paid'] } });
  await saveProfile({
    valueChanges: { city: [text] },
    contactChanges: { website: `example.org/${text}` },
  });

  await peer.call('reportContent', {
    documentPath: `members/${member.id}`,
    reason: 'spam',
    details: '',
  });
  const [report] = (
    await adminFirestore.collection('reports').where('authorId', '==', member.id).get()
  ).docs;
  expect(report.get('text')).toBe(
    `${member.displayName}\nCity: ${text}\nhttps://example.org/${text}`,
  );

  await admin.call('resolveReport', {
    reportId: report.id,
    shouldRemoveContent: true,
    shouldSuspendAuthor: false,
  });
  expect(await findStoredPaths(text)).toEqual([report.ref.path]);
  expect(await readValues(admin)).toEqual({ [id]: ['Paid'] });
});
