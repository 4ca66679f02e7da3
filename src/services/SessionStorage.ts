/** Holds Firebase Authentication's session, which includes the refresh token. */
export interface SessionStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The key in the app's own storage that names the signed-in member. */
export const MEMBER_ID_KEY = 'session/v1/memberId';
