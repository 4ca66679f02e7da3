import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailSender } from '../../../functions/src/services/createSmtpMailSender';
import { startLocalServer } from './startLocalServer';

const USER = 'clubroom@example.org';
const MAIL = { to: 'ada@example.org', subject: 'Subject', text: 'Text' };

/** Starts a token endpoint, and an SMTP server that accepts only the latest token from it. */
async function startServers({ clientSecret = 'secret', lifetimeSeconds = 3599 } = {}) {
  const state = { tokenRequests: [] as unknown[], validToken: '', mailCount: 0 };
  const tokenUrl = await startLocalServer(
    express().use(express.urlencoded(), ({ body }, response) => {
      if (body.client_secret !== 'secret') {
        return response.status(401).json({ error: 'invalid_client' });
      }
      state.validToken = `token-${state.tokenRequests.push(body)}`;
      return response.json({ access_token: state.validToken, expires_in: lifetimeSeconds });
    }),
  );
  smtpServer = new SMTPServer({
    authMethods: ['XOAUTH2'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, accessToken }, _session, callback) =>
      username === USER && accessToken === state.validToken
        ? callback(null, { user: username })
        : callback(new Error('5.7.3 Authentication unsuccessful')),
    onData: (stream, _session, callback) => {
      state.mailCount++;
      stream.on('end', callback).resume();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { address: host, port } = smtpServer.server.address() as AddressInfo;
  const mailSender = createSmtpMailSender(() => ({
    from: USER,
    transport: { host, port, ignoreTLS: true },
    login: {
      user: USER,
      secret: clientSecret,
      oauth2: { tokenUrl, clientId: 'client', scope: 'mail' },
    },
  }));
  return { mailSender, state };
}

let smtpServer: SMTPServer;
afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));

test('logs in with a token from the client credentials grant, and reuses it', async () => {
  const { mailSender, state } = await startServers();
  await mailSender.verifyConnection();
  await mailSender.verifyConnection();
  await mailSender.send(MAIL);
  expect(state.mailCount).toBe(1);
  expect(state.tokenRequests).toEqual([
    {
      grant_type: 'client_credentials',
      client_id: 'client',
      client_secret: 'secret',
      scope: 'mail',
    },
  ]);
});

test('renews a token that is about to expire', async () => {
  const { mailSender, state } = await startServers({ lifetimeSeconds: 30 });
  await mailSender.send(MAIL);
  await mailSender.send(MAIL);
  expect(state).toMatchObject({ validToken: 'token-2', mailCount: 2 });
});

test('renews a token after the server has refused it', async () => {
  const { mailSender, state } = await startServers();
  await mailSender.send(MAIL);
  state.validToken = '';
  await expect(mailSender.send(MAIL)).rejects.toMatchObject({ code: 'EAUTH' });
  await mailSender.send(MAIL);
  expect(state).toMatchObject({ validToken: 'token-2', mailCount: 2 });
});

test('a wrong client secret fails as a login error that names the cause', async () => {
  const { mailSender } = await startServers({ clientSecret: 'expired' });
  await expect(mailSender.send(MAIL)).rejects.toMatchObject({
    code: 'EAUTH',
    message: expect.stringContaining('invalid_client'),
  });
});
