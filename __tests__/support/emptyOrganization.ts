import {
  accountSchema,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type FieldValues,
} from '@clubroom/domain';
import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import type { CallableRequest } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';
import { createToolingFirestore } from '../../dev/emulators/adminContext';
import { ensureAccount } from '../../functions/src/auth/ensureAccount';
import { callableHandlers } from '../../functions/src/callableHandlers';
import { dispatchCallable } from '../../functions/src/core/dispatchCallable';
import { functionsContext } from './admin';

const apps: App[] = [];

afterAll(() => Promise.all(apps.map(deleteApp)));

/** Creates an organization with one admin, in a project of its own that no trigger listens to. */
export async function createEmptyOrganization() {
  const projectId = `demo-${randomUUID()}`;
  const app = initializeApp({ projectId }, projectId);
  apps.push(app);
  const firestore = createToolingFirestore(app);
  const mailedAddresses: string[] = [];
  const mailSender = { send: async ({ to }: { to: string }) => void mailedAddresses.push(to) };
  const context = { ...functionsContext, firestore, mailSender };

  async function signIn(email: string) {
    const id = await ensureAccount(context, email);
    function call<TName extends CallableName>(name: TName, data: CallableInput<TName>) {
      const auth = { uid: id, token: { auth_time: Date.now() / 1000 } };
      const request = {
        auth,
        data,
        rawRequest: { get: () => undefined },
      } as unknown as CallableRequest<unknown>;
      return dispatchCallable(context, callableHandlers, name, request) as Promise<
        CallableOutput<TName>
      >;
    }
    const profile = { displayName: 'Ada Sample', photoUrl: null, bio: '', joinYear: null };
    return {
      id,
      email,
      call,
      saveProfile: (valueChanges: FieldValues = {}) =>
        call('saveProfile', { ...profile, hasAcceptedTerms: true, valueChanges }),
      readAccount: async () =>
        accountSchema.parse({ ...(await firestore.doc(`accounts/${id}`).get()).data(), id }),
    };
  }

  const admin = await signIn(context.getConfig().bootstrapAdminEmail);
  await admin.saveProfile();
  return { projectId, context, admin, signIn, mailedAddresses };
}
