import {
  decodeDirectoryEntry,
  getDirectoryShardIndex,
  isNewMember,
  memberSchema,
} from '@clubroom/domain';
import { storeSampleAvatar } from '../../../dev/media/samples/storeSamples';
import { parseDocument } from '../../../functions/src/core/documents';
import { saveProfile } from '../../../functions/src/members/saveProfile';
import { buildMediaUrl } from '../../builders/attachment';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { listObjectKeys } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';

const PROFILE = {
  displayName: 'Ada Sample',
  photoUrl: null,
  bio: '',
  joinYear: null,
  hasAcceptedTerms: true,
};

async function createCaller(overrides = {}) {
  const member = await createTestMember(overrides);
  const client = await createTestClient(member);
  return {
    ...member,
    save: (changes = {}) => client.call('saveProfile', { ...PROFILE, ...changes }),
  };
}

const readData = async (path) => (await adminFirestore.doc(path).get()).data();
const readMember = async (id) =>
  parseDocument(await adminFirestore.doc(`members/${id}`).get(), memberSchema);

async function readDirectoryEntry(id) {
  const { entries } = await readData(`directoryShards/${getDirectoryShardIndex(id)}`);
  return decodeDirectoryEntry(id, entries[id]);
}

describe('profile setup', () => {
  it('gets the name and the date of the caller’s roster entry, and no other field', async () => {
    const member = await createTestMember({ status: 'onboarding' });
    const defaults = { name: 'Ada Listed', memberSince: '2009-05-17' };
    const entries = adminFirestore.collection('rosterEntries').where('memberId', '==', member.id);
    await (await entries.get()).docs[0].ref.update({ ...defaults, membershipNumber: member.id });
    const { call } = await createTestClient(member);
    expect(await call('getProfileDefaults', {})).toEqual(defaults);
  });

  it('activates the account and lists the member as new, without an e-mail address', async () => {
    const { id, email, save } = await createCaller({ status: 'onboarding' });

    await save({ displayName: '  Renée   Example ', bio: 'Hello' });

    const account = await readData(`accounts/${id}`);
    expect(account.status).toBe('active');
    expect(account.termsAcceptedAt).not.toBeNull();
    expect(await readMember(id)).toMatchObject({
      authId: id,
      displayName: 'Renée Example',
      bio: 'Hello',
      badges: [],
    });
    expect(JSON.stringify(await readData(`members/${id}`))).not.toContain(email);
    expect(isNewMember((await readDirectoryEntry(id)).joinedAt, Date.now())).toBe(true);
  });

  it('requires the terms', async () => {
    const { id, save } = await createCaller({ status: 'onboarding' });

    await expectErrorCode(save({ hasAcceptedTerms: false }), 'terms_not_accepted');
    expect(await readMember(id)).toBeNull();
    expect((await readData(`accounts/${id}`)).status).toBe('onboarding');
  });

  it('dates a member from an earlier join year, unless the roster has a date', async () => {
    const { id, save } = await createCaller({ status: 'onboarding' });

    await save({ joinYear: 1998 });
    expect(await readDirectoryEntry(id)).toMatchObject({
      joinedAt: Date.UTC(1998, 0, 1),
      isJoinYearOnly: true,
    });

    const roster = await adminFirestore
      .collection('rosterEntries')
      .where('memberId', '==', id)
      .get();
    await roster.docs[0].ref.update({ memberSince: '1965-05-17' });
    await save({ joinYear: 1998 });
    expect(await readDirectoryEntry(id)).toMatchObject({
      joinedAt: Date.UTC(1965, 4, 17),
      isJoinYearOnly: false,
    });
  });

  it.each([
    [true, ['admin']],
    [false, []],
  ])(
    'takes badges from the account (admin: %s), never from the input',
    async (isOrganizationAdmin, expected) => {
      const { id, save } = await createCaller({ status: 'onboarding', isOrganizationAdmin });

      await save({ badges: ['admin', 'company'] });

      expect((await readMember(id)).badges).toEqual(expected);
    },
  );
});

describe('editing a profile', () => {
  it('keeps the badges and the join date, and accepts text at the limits', async () => {
    const joinedAt = Date.UTC(2021, 5, 3, 9);
    const { id, save } = await createCaller({ badges: ['company'], joinedAt });
    const changes = { displayName: '😀'.repeat(60), bio: '😀'.repeat(2000) };

    await save(changes);

    expect(await readMember(id)).toMatchObject({ ...changes, badges: ['company'], joinedAt });
    expect(await readDirectoryEntry(id)).toMatchObject({
      displayName: changes.displayName,
      badges: ['company'],
    });
  });

  it('rejects invalid input with its error code and changes nothing', async () => {
    const { id, save } = await createCaller();
    const memberBefore = await readMember(id);

    for (const [changes, code] of [
      [{ displayName: '😀'.repeat(61) }, 'too_long'],
      [{ bio: '😀'.repeat(2001) }, 'too_long'],
      [{ displayName: ' \u200B\u0007\u3164 ' }, 'too_short'],
      [{ joinYear: 1899 }, 'invalid_join_year'],
      [{ joinYear: new Date().getUTCFullYear() + 2 }, 'invalid_join_year'],
      [{ photoUrl: buildMediaUrl(undefined, 'avatars') }, 'invalid_profile_photo'],
      [{ photoUrl: buildMediaUrl(id, 'uploads') }, 'invalid_profile_photo'],
      [
        { photoUrl: buildMediaUrl(id, 'avatars').replace('fake', 'https') },
        'invalid_profile_photo',
      ],
    ] as const) {
      await expectErrorCode(save(changes), code);
    }
    expect(await readMember(id)).toEqual(memberBefore);
  });

  it('deletes a photo once it is replaced or removed', async () => {
    const { id, save } = await createCaller();
    const listPhotoUrls = async () =>
      (await listObjectKeys(`avatars/${id}/`)).map((key) => `fake://${key}`);
    await save({ photoUrl: await storeSampleAvatar(id, 1) });
    const photoUrl = await storeSampleAvatar(id, 2);

    await save({ photoUrl });
    await save({ photoUrl, bio: 'Same photo' });
    expect(await listPhotoUrls()).toEqual([photoUrl]);

    await save({ photoUrl: null });
    expect(await listPhotoUrls()).toEqual([]);
  });

  it('rejects a suspended member, also when the suspension follows the access check', async () => {
    const { save, ...member } = await createCaller({ status: 'suspended' });
    const invocation = {
      input: PROFILE,
      caller: { ...member, status: 'active' as const },
      ipAddress: '',
    };

    await expectErrorCode(save(), 'permission_denied');
    await expect(saveProfile(functionsContext, invocation)).rejects.toMatchObject({
      code: 'permission_denied',
    });
    expect((await readDirectoryEntry(member.id)).status).toBe('inactive');
  });
});
