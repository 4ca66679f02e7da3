import { SECOND_MS } from '@clubroom/domain';
import { once } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import type { MailSender } from './MailSender';

const TIMEOUT_MS = 15 * SECOND_MS;

interface SmtpSettings {
  from: string;
  transport: {
    host: string;
    port: number;
    secure?: boolean;
    requireTLS?: boolean;
    ignoreTLS?: boolean;
    auth?: { user: string; pass: string };
  };
}

export function createSmtpMailSender(getSettings: () => SmtpSettings): MailSender {
  const getTransporter = once(() => {
    const { transport, from } = getSettings();
    const timeouts = {
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    };
    return createTransport({ ...timeouts, ...transport }, { from });
  });
  return {
    send: async (mail) => {
      await getTransporter().sendMail(mail);
    },
    verifyConnection: async () => {
      await getTransporter().verify();
    },
  };
}
