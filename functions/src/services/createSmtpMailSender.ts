import { MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import type { SendMailOptions, Transporter } from 'nodemailer';
import { z } from 'zod';
import type { Mail, MailSender } from './MailSender';

const TIMEOUT_MS = 15 * SECOND_MS;

interface OAuth2Settings {
  tokenUrl: string;
  clientId: string;
  scope: string;
}

interface SmtpSettings {
  from: string;
  transport: {
    host: string;
    port: number;
    secure?: boolean;
    requireTLS?: boolean;
    ignoreTLS?: boolean;
  };
  /** `secret` is the password or, with `oauth2`, the client secret. */
  login?: { user: string; secret: string; oauth2?: OAuth2Settings };
}

interface AccessToken {
  value: string;
  expiresAt: number;
}

type TokenCallback = (error: Error | null, accessToken?: string, expiresAt?: number) => void;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

async function fetchAccessToken(
  { tokenUrl, clientId, scope }: OAuth2Settings,
  clientSecret: string,
): Promise<AccessToken> {
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: clientId,
      client_secret: clientSecret,
      scope,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`tokenUrl returned status ${response.status}: ${await response.text()}`);
  }
  const body = tokenResponseSchema.parse(await response.json());
  return {
    value: body.access_token,
    expiresAt: Date.now() + body.expires_in * SECOND_MS - MINUTE_MS,
  };
}

/** Nodemailer has no client credentials grant, and its `verify` ignores the token that it holds. */
function createTokenProvider(
  oauth2: OAuth2Settings,
  clientSecret: string,
): (user: string, shouldRenew: boolean, callback: TokenCallback) => void {
  let token: AccessToken | undefined;
  async function getToken(shouldRenew: boolean): Promise<AccessToken> {
    if (shouldRenew || !token || token.expiresAt <= Date.now()) {
      token = await fetchAccessToken(oauth2, clientSecret);
    }
    return token;
  }
  return (_user, shouldRenew, callback) => {
    getToken(shouldRenew).then(
      ({ value, expiresAt }) => callback(null, value, expiresAt),
      callback,
    );
  };
}

async function createTransporter({ from, transport, login }: SmtpSettings): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const transporter = createTransport(
    {
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
      ...transport,
      auth: login?.oauth2
        ? { type: 'OAuth2', user: login.user }
        : login && { user: login.user, pass: login.secret },
    },
    { from },
  );
  if (login?.oauth2) {
    transporter.set('oauth2_provision_cb', createTokenProvider(login.oauth2, login.secret));
  }
  return transporter;
}

function toSendOptions({ unsubscribeUrl, ...mail }: Mail): SendMailOptions {
  if (unsubscribeUrl === undefined) return mail;
  const headers = {
    // `prepared` keeps the URL on the header's first line.
    'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
  return { ...mail, headers };
}

/** Rejects with nodemailer's errors, whose `code` names the failed step. */
export function createSmtpMailSender(getSettings: () => SmtpSettings): MailSender {
  let transporter: Promise<Transporter> | null = null;
  async function runRequest(
    request: (transporter: Transporter) => Promise<unknown>,
  ): Promise<void> {
    transporter ??= createTransporter(getSettings());
    try {
      await request(await transporter);
    } catch (error) {
      // Nodemailer would present a refused access token until it expires.
      transporter = null;
      throw error;
    }
  }
  return {
    send: (mail) => runRequest((client) => client.sendMail(toSendOptions(mail))),
    verifyConnection: () => runRequest((client) => client.verify()),
  };
}
