import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { endpoints } from '../endpoints/nodeEndpoints';
import type { StopFunction } from '../server/listen';
import { CERTIFICATE_FILE_NAME, KEY_FILE_NAME } from './smokeSettings';

export interface SmtpServer {
  logins: { username?: string; password?: string | null; isEncrypted: boolean }[];
  mails: Email[];
  stop: StopFunction;
}

/** Starts a server that offers STARTTLS with the certificate in `functionsDirectory`. */
export async function startSmtpServer(
  functionsDirectory: string,
  overrides: SMTPServerOptions = {},
): Promise<SmtpServer> {
  const logins: SmtpServer['logins'] = [];
  const mails: Email[] = [];
  const server = new SMTPServer({
    key: readFileSync(path.join(functionsDirectory, KEY_FILE_NAME)),
    cert: readFileSync(path.join(functionsDirectory, CERTIFICATE_FILE_NAME)),
    disableReverseLookup: true,
    closeTimeout: 100,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, session, callback) => {
      logins.push({ username, password, isEncrypted: session.secure });
      callback(null, { user: username });
    },
    onData: callbackify(async (stream: Readable, _session: unknown) => {
      mails.push(await PostalMime.parse(await text(stream)));
    }),
    ...overrides,
  });
  await once(server.listen(endpoints.ports.smtp, endpoints.host), 'listening');
  return { logins, mails, stop: () => new Promise((resolve) => server.close(resolve)) };
}
