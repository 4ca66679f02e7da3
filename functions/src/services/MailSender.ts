export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
  /** A POST to it unsubscribes (RFC 8058). */
  unsubscribeUrl?: string;
  attachments?: Record<'filename' | 'contentType' | 'content', string>[];
}

export interface MailSender {
  send: (mail: Mail) => Promise<void>;
  /** Connects and authenticates without sending. It fails whenever the server is unusable. */
  verifyConnection: () => Promise<void>;
}
