export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send: (mail: Mail) => Promise<void>;
}
