import type { Account } from '@clubroom/domain';
import { cloneDeepWith } from 'es-toolkit';
import { sendQueuedMail } from '../../../functions/src/mail/mailQueue';
import { setMailEnabled } from '../../../functions/src/mail/mailSettings';
import { buildAccount } from '../../builders/account';
import { buildMember } from '../../builders/member';
import { createMailOrganization } from './createMailOrganization';

/** Extends `createMailOrganization` with members, and turns notifications by e-mail on. */
export async function createNotificationScenario() {
  const organization = createMailOrganization();
  const { context, firestore, caller, mails } = organization;
  const setEnabled = (isEnabled: boolean) =>
    setMailEnabled(context, { input: { isEnabled }, caller });
  await setEnabled(true);

  async function storeDocument<TData extends { id: string }>(collectionPath: string, data: TData) {
    const { id, ...fields } = cloneDeepWith(data, (value, key) =>
      typeof value === 'number' && /(At|Until)$/.test(String(key)) ? new Date(value) : undefined,
    );
    await firestore.doc(`${collectionPath}/${id}`).set(fields, { merge: true });
    return data;
  }

  async function addMember(displayName = 'Ada Sample', overrides: Partial<Account> = {}) {
    const account = buildAccount(overrides);
    await Promise.all([
      storeDocument('accounts', account),
      storeDocument('members', buildMember({ id: account.id, displayName })),
      organization.addEntries(1, { email: account.email, memberId: account.id }),
    ]);
    return account;
  }

  /** Runs the queue, and returns the mails that were sent since the previous call. */
  async function drainQueue() {
    await sendQueuedMail(context);
    return mails.splice(0);
  }

  return { ...organization, setEnabled, storeDocument, addMember, drainQueue };
}
