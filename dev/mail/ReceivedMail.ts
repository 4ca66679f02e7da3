export interface ReceivedMail {
  /** The envelope recipients. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  html?: string;
  /** By lower-case name. */
  headers: Record<string, string>;
  attachments: { fileName: string; text: string }[];
  receivedAt: number;
}
