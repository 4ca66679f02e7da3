export interface ReceivedMail {
  /** The envelope recipients. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  html?: string;
  receivedAt: number;
}
