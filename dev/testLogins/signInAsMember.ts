import { signInWithCustomToken, type Auth } from 'firebase/auth';

/** The Auth emulator accepts unsigned JSON as a custom token. Production does not. */
export async function signInAsMember(auth: Auth, memberId: string): Promise<void> {
  await signInWithCustomToken(
    auth,
    JSON.stringify({ uid: memberId, claims: { verifiedAt: Date.now() } }),
  );
}
