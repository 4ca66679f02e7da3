import type { CallableInput, CallableName } from '@clubroom/domain';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { endpoints } from '../../dev/endpoints/nodeEndpoints';
import { connectEmulators, EMULATOR_APP_OPTIONS } from '../../dev/services/connectEmulators';
import { signInAsMember } from '../../dev/testLogins/signInAsMember';
import { invokeCallable } from '../../src/services/firebase/invokeCallable';

// The SDK logs every denied write, which tests provoke on purpose.
setLogLevel('silent');

// package.json overrides @grpc/grpc-js: version 1.9, which the SDK pins for Node, loops for ever
// if a channel closes while a call starts.
afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Returns Firebase clients of their own, signed in as `member` if one is given. */
export async function createTestClient(member?: { id: string }) {
  const app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectEmulators({ auth, firestore, functions }, endpoints);
  if (member) await signInAsMember(auth, member.id);

  /** A `DomainError` rejects with `{ details: { code } }`. */
  function call<TName extends CallableName>(name: TName, input: CallableInput<TName>) {
    return invokeCallable({ functions }, name, input);
  }

  return { auth, firestore, functions, call };
}

export type TestClient = Awaited<ReturnType<typeof createTestClient>>;
