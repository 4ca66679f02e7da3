export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
}

export interface MailSender {
  send: (mail: Mail) => Promise<void>;
  /** Connects and authenticates without sending. It fails whenever the server is unusable. */
  verifyConnection: () => Promise<void>;
}
