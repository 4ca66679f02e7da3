import { collections } from '@clubroom/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { ensureAccount } from '../../../functions/src/auth/ensureAccount';
import { functionsContext } from '../../support/admin';

const { bootstrapAdminEmail } = functionsContext.getConfig();

/** These tests depend on organization-wide state, so each uses an empty project. */
function createEmptyOrganization() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  return {
    firestore,
    signIn: async (email: string) =>
      firestore
        .doc(`accounts/${await ensureAccount({ ...functionsContext, firestore }, email)}`)
        .get(),
  };
}

test('an unlisted address is refused by default, and gets a roster entry once sign-up is open', async () => {
  const { firestore, signIn } = createEmptyOrganization();
  await expect(signIn('ada@example.org')).rejects.toMatchObject({ code: 'code_expired' });

  await firestore
    .doc(collections.organizationSettings.getDocumentPath())
    .set({ signUpPolicy: 'open' });
  const account = await signIn('ada@example.org');
  expect((await signIn('ada@example.org')).id).toBe(account.id);
  expect(account.get('isOrganizationAdmin')).toBe(false);
  const entries = await firestore.collection('rosterEntries').get();
  expect(entries.docs.map((entry) => entry.get('memberId'))).toEqual([account.id]);
});

test('the bootstrap address becomes an admin only while there is none', async () => {
  const { firestore, signIn } = createEmptyOrganization();
  const bootstrapAccount = await signIn(bootstrapAdminEmail);
  expect(bootstrapAccount.get('isOrganizationAdmin')).toBe(true);

  const successor = await firestore.collection('accounts').add({ isOrganizationAdmin: true });
  await bootstrapAccount.ref.update({ isOrganizationAdmin: false });
  expect((await signIn(bootstrapAdminEmail)).get('isOrganizationAdmin')).toBe(false);

  await successor.delete();
  expect((await signIn(bootstrapAdminEmail)).get('isOrganizationAdmin')).toBe(true);
});

test('the unlisted bootstrap address cannot sign in once an admin exists', async () => {
  const { firestore, signIn } = createEmptyOrganization();
  await firestore.collection('accounts').add({ isOrganizationAdmin: true });
  await expect(signIn(bootstrapAdminEmail)).rejects.toMatchObject({ code: 'code_expired' });
});
