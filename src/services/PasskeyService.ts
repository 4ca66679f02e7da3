/** Options and responses are WebAuthn JSON strings, which only the server interprets. */
export interface PasskeyService {
  isSupported: () => boolean;
  /** Returns the registration response, or null if the member cancels. */
  createCredential: (optionsJson: string) => Promise<string | null>;
  /** Returns the authentication response, or null if the member cancels. */
  getCredential: (optionsJson: string) => Promise<string | null>;
}
