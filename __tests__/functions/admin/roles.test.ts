import { doc, getDoc, setDoc } from 'firebase/firestore';
import { setMemberBadge } from '../../../functions/src/admin/setMemberBadge';
import { suspendMembers } from '../../../functions/src/admin/suspendMembers';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
} from '../../support/admin';
import { createTestClient } from '../../support/client';
import { readPushes } from '../../support/devServer';
import { registerTestDevice } from '../../support/deviceTokens';
import { expectErrorCode } from '../../support/expectErrorCode';
import {
  createAdmin,
  createCaller,
  createSoleAdmin,
  readAuditActions,
  readData,
} from './adminHelpers';

describe('badges', () => {
  test('the Admin badge grants and revokes the role at once, and leaves other badges', async () => {
    const [admin, member] = await Promise.all([createAdmin(), createCaller()]);
    const memberId = member.id;
    await admin.call('setMemberBadge', { memberId, badge: 'company', isAssigned: true });
    await admin.call('setMemberBadge', { memberId, badge: 'admin', isAssigned: true });
    expect(await readData(`members/${memberId}`)).toMatchObject({ badges: ['admin', 'company'] });
    await expect(member.call('listRosterEntries', {})).resolves.not.toEqual([]);

    await admin.call('setMemberBadge', { memberId, badge: 'admin', isAssigned: false });
    expect(await readData(`members/${memberId}`)).toMatchObject({ badges: ['company'] });
    await expectErrorCode(member.call('listRosterEntries', {}), 'permission_denied');
    expect(await readAuditActions(admin.id)).toEqual([
      'company_badge_assigned',
      'organization_admin_assigned',
      'organization_admin_removed',
    ]);
  });

  test.each(['onboarding', 'suspended'] as const)(
    'an account that is %s gets none',
    async (status) => {
      const [admin, { id }] = await Promise.all([createAdmin(), createTestMember({ status })]);
      await expectErrorCode(
        admin.call('setMemberBadge', { memberId: id, badge: 'admin', isAssigned: true }),
        'account_not_active',
      );
    },
  );
});

describe('the last organization admin', () => {
  test('cannot be demoted, suspended or removed, or request deletion', async () => {
    const { id, call } = await createSoleAdmin();
    await createTestMember({ isOrganizationAdmin: true, status: 'suspended' });
    await (await createAdmin()).call('requestDeletion', { shouldDeleteContent: false });

    await expectErrorCode(
      call('setMemberBadge', { memberId: id, badge: 'admin', isAssigned: false }),
      'last_admin',
    );
    await expectErrorCode(call('suspendMembers', { memberIds: [id] }), 'last_admin');
    await expectErrorCode(call('removeRosterEntries', { entryIds: [id] }), 'last_admin');
    await expectErrorCode(call('requestDeletion', { shouldDeleteContent: false }), 'last_admin');
    expect(await readData(`rosterEntries/${id}`)).toBeDefined();
  });

  test('remains when two admins remove each other at once', async () => {
    const first = await createSoleAdmin();
    const second = await createAdmin();
    await Promise.allSettled([
      setMemberBadge(functionsContext, {
        input: { memberId: second.id, badge: 'admin', isAssigned: false },
        caller: first,
        ipAddress: '',
      }),
      suspendMembers(functionsContext, second.id, [first.id]),
    ]);
    const accounts = await Promise.all([first, second].map(({ id }) => readData(`accounts/${id}`)));
    expect(
      accounts.filter((account) => account?.isOrganizationAdmin && account.status === 'active'),
    ).toHaveLength(1);
  });
});

describe('suspension', () => {
  test('ends reads, writes, pushes and the listing at once, until reinstatement', async () => {
    const [admin, member] = await Promise.all([createAdmin(), createCaller()]);
    await registerTestDevice(member);
    const settingsReference = doc(member.firestore, 'memberSettings', member.id);
    await admin.call('suspendMembers', { memberIds: [member.id] });

    await expect(getDoc(settingsReference)).rejects.toMatchObject({ code: 'permission-denied' });
    await expect(setDoc(settingsReference, {})).rejects.toMatchObject({
      code: 'permission-denied',
    });
    const tokens = await adminFirestore
      .collection('deviceTokens')
      .where('memberId', '==', member.id)
      .get();
    expect(tokens.size).toBe(0);
    expect(await readData(`members/${member.id}`)).toMatchObject({ status: 'inactive' });

    await admin.call('reinstateMember', { memberId: member.id });
    await setDoc(doc((await createTestClient(member)).firestore, settingsReference.path), {});
    expect(await readData(`members/${member.id}`)).toMatchObject({ status: 'active' });
    expect(await readAuditActions(admin.id)).toEqual(['member_suspended', 'member_reinstated']);
  });

  test('a member without a profile returns to onboarding', async () => {
    const [admin, { id }] = await Promise.all([
      createAdmin(),
      createTestMember({ status: 'onboarding' }),
    ]);
    await admin.call('suspendMembers', { memberIds: [id] });
    await admin.call('reinstateMember', { memberId: id });
    expect(await readData(`accounts/${id}`)).toMatchObject({ status: 'onboarding' });
    expect(await readData(`members/${id}`)).toBeUndefined();
  });

  test("of a group's only admin promotes and notifies a successor", async () => {
    const [admin, groupAdmin, successor] = await Promise.all([
      createAdmin(),
      createTestMember(),
      createCaller(),
    ]);
    const group = await createTestGroup({ admins: [groupAdmin], members: [successor] });
    const token = await registerTestDevice(successor);
    await admin.call('suspendMembers', { memberIds: [groupAdmin.id] });
    expect(await readData(`accounts/${successor.id}`)).toMatchObject({ adminGroupIds: [group.id] });
    expect(await readPushes(token)).toMatchObject([{ target: { id: group.id } }]);
  });
});
