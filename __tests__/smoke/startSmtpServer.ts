import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { endpoints } from '../../dev/endpoints/nodeEndpoints';
import { CERTIFICATE_FILE_NAME, KEY_FILE_NAME } from '../../dev/smoke/smokeSettings';

const runningServers: SMTPServer[] = [];

afterEach(async () => {
  for (const server of runningServers.splice(0)) {
    await new Promise<void>((resolve) => server.close(resolve));
  }
});

/** Starts a server that offers STARTTLS with the certificate that the functions trust. */
export async function startSmtpServer(overrides: SMTPServerOptions = {}) {
  const readPem = (name: string) => readFileSync(path.join(process.env.FUNCTIONS_DIRECTORY!, name));
  const logins: object[] = [];
  const mails: Email[] = [];
  const server = new SMTPServer({
    key: readPem(KEY_FILE_NAME),
    cert: readPem(CERTIFICATE_FILE_NAME),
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
  runningServers.push(server);
  await once(server.listen(endpoints.ports.smtp, endpoints.host), 'listening');
  return { logins, mails };
}
