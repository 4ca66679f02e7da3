import { adminFirestore, createTestMember, type TestMember } from '../../support/admin';
import { createTestClient } from '../../support/client';

export async function createCaller(overrides: Partial<TestMember> = {}) {
  const member = await createTestMember(overrides);
  return Object.assign(member, await createTestClient(member));
}

export const createAdmin = () => createCaller({ isOrganizationAdmin: true });

/** Demotes the admins of earlier tests, which share the organization. */
export async function createSoleAdmin() {
  const { docs } = await adminFirestore
    .collection('accounts')
    .where('isOrganizationAdmin', '==', true)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ isOrganizationAdmin: false })));
  return createAdmin();
}

export async function readData(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}

export async function readAuditActions(actorId: string) {
  const { docs } = await adminFirestore
    .collection('auditEntries')
    .where('actorId', '==', actorId)
    .get();
  return docs
    .filter((entry) => entry.get('groupId') === null)
    .sort((left, right) => left.createTime.toMillis() - right.createTime.toMillis())
    .map((entry) => String(entry.get('action')));
}
