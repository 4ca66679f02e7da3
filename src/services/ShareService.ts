export interface ShareService {
  /** Opens the system share sheet. */
  share: (content: { message: string; url: string }) => Promise<void>;
}
