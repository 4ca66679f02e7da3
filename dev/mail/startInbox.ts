import { escape } from 'es-toolkit';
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

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0; background: light-dark(#F6F5FB, #0F0E1A) }
  h1 { margin: 0; padding: 16px; background: #1D1283; color: white; font-size: 22px }
  main { max-width: 640px; margin: auto; padding: 16px }
  article { margin-bottom: 12px; padding: 16px; border-radius: 12px;
    border: 1px solid light-dark(#E2E0EE, #2F2D45); background: light-dark(white, #1B1A2B) }
  h2 { margin: 0; font-size: 17px }
  iframe { display: block; width: 100%; height: 560px; margin-top: 8px; border: 0; border-radius: 8px }
  pre { margin-bottom: 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }`;

const POLL_INTERVAL_MS = 1000;
/** A mailing adds over a thousand mails. */
const MAX_SHOWN_MAIL_COUNT = 20;

function renderMail({ to, subject, text, html, attachments, receivedAt }: ReceivedMail): string {
  const body = html
    ? `<iframe title="${escape(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escape(html)}"></iframe>`
    : `<pre>${escape(text)}</pre>`;
  const fileLinks = attachments.map(
    (file) =>
      `<a download="${escape(file.fileName)}" href="data:,${encodeURIComponent(file.text)}">${escape(file.fileName)}</a>`,
  );
  return `<article><h2>${escape(subject)}</h2>
    <small>To ${escape(to.join(', '))} · ${new Date(receivedAt).toLocaleTimeString()}</small>
    ${body}${fileLinks.join(' ')}</article>`;
}

function renderInboxPage(mails: ReceivedMail[]): string {
  const content = mails.slice(-MAX_SHOWN_MAIL_COUNT).map(renderMail).reverse().join('');
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Clubroom inbox</title>
    <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
    <script>setInterval(async () => {
      if (await (await fetch('/inbox/count')).json() !== ${mails.length}) location.reload();
    }, ${POLL_INTERVAL_MS})</script>
    <style>${STYLES}</style><h1>Development inbox</h1>
    <main>${content || '<p>No mail yet. Sign out in the app and ask for a code with any address.</p>'}</main></html>`;
}

/** Starts an SMTP server that keeps mail in memory. `router` serves that mail over HTTP. */
export async function startInbox(): Promise<{ router: Router; stop: StopFunction }> {
  const mails: ReceivedMail[] = [];
  const failingAddresses = new Set<string>();

  async function storeMail(stream: Readable, session: SMTPServerSession): Promise<void> {
    const mail = await PostalMime.parse(await buffer(stream), { attachmentEncoding: 'utf8' });
    mails.push({
      to: session.envelope.rcptTo.map(({ address }) => address),
      from: mail.from?.address ?? '',
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      html: mail.html,
      headers: Object.fromEntries(mail.headers.map(({ key, value }) => [key, value])),
      attachments: mail.attachments.map(({ filename, content }) => ({
        fileName: filename ?? '',
        text: content as string,
      })),
      receivedAt: Date.now(),
    });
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
    .get('/count', (_request, response) => response.json(mails.length))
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
