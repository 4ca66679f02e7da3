import type { Auth } from 'firebase/auth';
import { Platform } from 'react-native';
import { signInAsMember } from './signInAsMember';
import { HIDE_TEST_LOGINS_COOKIE, SIGN_IN_PARAMETER } from './testLogins';

/** In a browser, signs in as the member that the URL names and removes that parameter. */
export async function applyLaunchOptions(auth: Auth): Promise<{ isTestLoginBarEnabled: boolean }> {
  if (Platform.OS !== 'web') return { isTestLoginBarEnabled: true };
  const url = new URL(window.location.href);
  const memberId = url.searchParams.get(SIGN_IN_PARAMETER);
  if (memberId !== null) {
    url.searchParams.delete(SIGN_IN_PARAMETER);
    window.history.replaceState(null, '', url);
    await signInAsMember(auth, memberId);
  }
  return { isTestLoginBarEnabled: !document.cookie.includes(HIDE_TEST_LOGINS_COOKIE) };
}
