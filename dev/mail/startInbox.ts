import { Router } from 'express';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { endpoints } from '../endpoints/nodeEndpoints';
import type { StopFunction } from '../server/listen';
import type { ReceivedMail } from './ReceivedMail';
import { renderInboxPage } from './renderInboxPage';

/** Starts an SMTP server that keeps mail in memory. `router` serves that mail over HTTP. */
export async function startInbox(): Promise<{ router: Router; stop: StopFunction }> {
  const mails: ReceivedMail[] = [];
  const failingAddresses = new Set<string>();

  async function storeMail(stream: Readable, session: SMTPServerSession): Promise<void> {
    const { from, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const to = session.envelope.rcptTo.map(({ address }) => address);
    mails.push({ to, from: from?.address ?? '', subject, text, receivedAt: Date.now() });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) => {
      callback(failingAddresses.has(address) ? new Error(`Simulated failure: ${address}`) : null);
    },
    onData: callbackify(storeMail),
  });
  await once(smtpServer.listen(endpoints.ports.smtp, endpoints.host), 'listening');
  smtpServer.on('error', (error) => {
    console.warn(`SMTP connection failed: ${error.message}`);
  });

  const router = Router()
    .get('/', (_request, response) => response.send(renderInboxPage(mails)))
    .get('/mails/:address', ({ params }, response) =>
      response.json(mails.filter(({ to }) => to.includes(params.address))),
    )
    .put('/failures/:address', ({ params }, response) => {
      failingAddresses.add(params.address);
      response.sendStatus(204);
    })
    .delete('/failures/:address', ({ params }, response) => {
      failingAddresses.delete(params.address);
      response.sendStatus(204);
    });

  const stop = (): Promise<void> =>
    new Promise((resolve) => {
      smtpServer.close(resolve);
    });
  return { router, stop };
}
