import { adminMailingSchema, mailingSchema } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { difference } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

test.each([
  ['mailings/', randomUUID(), assertSucceeds],
  ['organizationSettings/', 'mailQueue', assertSucceeds],
  ['mailDeliveries/', randomUUID(), assertFails],
  ['signingKeys/', 'mailLinks', assertFails],
])('at most an active admin reads %s, and no client writes it', async (prefix, id, assertRead) => {
  const path = prefix + id;
  await seedDocuments({ [path]: { type: 'invitation' } });
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  await assertRead(getDoc(doc(admin.firestore, path)));
  await assertFails(setDoc(doc(admin.firestore, path), {}));
  await assertFails(setDoc(doc(admin.firestore, prefix + randomUUID()), {}));
  await assertFails(deleteDoc(doc(admin.firestore, path)));
  for (const overrides of [{}, { isOrganizationAdmin: true, status: 'suspended' } as const])
    await assertFails(getDoc(doc((await createRulesMember(overrides)).firestore, path)));
});

test('an admin reads no digest, by id or by query', async () => {
  const { firestore } = await createRulesMember({ isOrganizationAdmin: true });
  const mailings = collection(firestore, 'mailings');
  const adminTypes = adminMailingSchema.shape.type.options;
  await assertSucceeds(getDocs(query(mailings, where('type', 'in', adminTypes))));
  await assertFails(getDocs(mailings));
  for (const type of difference(mailingSchema.shape.type.options, adminTypes)) {
    const path = `mailings/${randomUUID()}`;
    await seedDocuments({ [path]: { type } });
    await assertFails(getDoc(doc(firestore, path)));
    await assertFails(getDocs(query(mailings, where('type', 'in', ['invitation', type]))));
  }
});

test('active members read the mail settings, and no client writes them', async () => {
  const path = 'organizationSettings/mail';
  await assertSucceeds(getDoc(doc((await createRulesMember()).firestore, path)));
  await assertFails(
    getDoc(doc((await createRulesMember({ status: 'suspended' })).firestore, path)),
  );
  await assertFails(getDoc(doc(getFirestoreAs(null), path)));
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  await assertFails(setDoc(doc(admin.firestore, path), { isEnabled: true }));
});
