import { doc, getDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createTestMember, endpoints, functionsContext } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { readMails, readObject, setMailFailure, setUploadFailure } from '../../support/devServer';

const { mailSender, objectStorage } = functionsContext;

test('a test client is signed in as its member', async () => {
  const member = await createTestMember();
  const { firestore } = await createTestClient(member);
  expect((await getDoc(doc(firestore, 'accounts', member.id))).get('email')).toBe(member.email);
});

test('the inbox receives mail over SMTP, escapes it on its page and fails on demand', async () => {
  const mail = { to: `${randomUUID()}@example.org`, subject: '<b>Grüße</b>', text: 'Hello' };
  await mailSender.send(mail);
  expect(await readMails(mail.to)).toMatchObject([{ subject: mail.subject }]);
  const page = await (await fetch(`${endpoints.devServerUrl}/inbox`)).text();
  expect(page).toContain('&lt;b&gt;Grüße');

  await setMailFailure(mail.to, true);
  await expect(mailSender.send(mail)).rejects.toThrow('Simulated failure');
});

test('the object store rejects another size, another type and an overwrite', async () => {
  const memberId = randomUUID();
  const objectKey = `uploads/${memberId}/${randomUUID()}`;
  const { uploadUrl } = await objectStorage.signUpload({
    objectKey,
    mime: 'text/plain',
    sizeBytes: 3,
  });
  const uploadObject = async (body: string, mime = 'text/plain') =>
    (await fetch(uploadUrl, { method: 'PUT', headers: { 'content-type': mime }, body })).status;

  expect(await uploadObject('abcd')).toBe(403);
  expect(await uploadObject('abc', 'text/html')).toBe(403);
  await setUploadFailure(memberId, true);
  expect(await uploadObject('abc')).toBe(503);
  await setUploadFailure(memberId, false);
  expect(await uploadObject('abc')).toBe(200);
  expect(await uploadObject('xyz')).toBe(412);
  expect(String(await readObject(objectKey))).toBe('abc');
});
