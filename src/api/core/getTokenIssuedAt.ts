import type { Auth } from 'firebase/auth';

/** Returns a past time on the server's clock. The device's clock may be ahead of it. */
export async function getTokenIssuedAt(auth: Auth): Promise<number> {
  await auth.authStateReady();
  const { currentUser } = auth;
  return currentUser ? Date.parse((await currentUser.getIdTokenResult()).issuedAtTime) : 0;
}
