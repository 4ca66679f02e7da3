import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, seedDocuments } from '../../support/rules';

test.each([
  ['mailings/', randomUUID(), assertSucceeds],
  ['organizationSettings/', 'mailQueue', assertSucceeds],
  ['mailDeliveries/', randomUUID(), assertFails],
])('at most an active admin reads %s, and no client writes it', async (prefix, id, assertRead) => {
  const path = prefix + id;
  await seedDocuments({ [path]: { pauseReason: null } });
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  await assertRead(getDoc(doc(admin.firestore, path)));
  await assertFails(setDoc(doc(admin.firestore, path), {}));
  await assertFails(setDoc(doc(admin.firestore, prefix + randomUUID()), {}));
  await assertFails(deleteDoc(doc(admin.firestore, path)));
  for (const overrides of [{}, { isOrganizationAdmin: true, status: 'suspended' } as const])
    await assertFails(getDoc(doc((await createRulesMember(overrides)).firestore, path)));
});
