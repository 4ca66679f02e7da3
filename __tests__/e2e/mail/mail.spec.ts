import { randomUUID } from 'node:crypto';
import { enqueueMailing } from '../../../functions/src/mail/enqueueMailing';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { readMails } from '../../support/devServer';
import { createTestEvent, deleteAllEvents } from '../../support/events';
import { openAdministration, openProfileRow } from '../admin/adminSteps';

const deleteMailSettings = () => adminFirestore.doc('organizationSettings/mail').delete();

test.beforeEach(deleteMailSettings);
test.afterEach(() => Promise.all([deleteMailSettings(), deleteAllEvents()]));

async function readOwnDocument(collectionPath: string, memberId: string) {
  const query = adminFirestore.collection(collectionPath).where('memberId', '==', memberId);
  return (await query.get()).docs[0];
}

/** Publishing the event in the app would also mail the members of every earlier test. */
async function enqueueEventMail(memberId: string) {
  const batch = adminFirestore.batch();
  enqueueMailing(functionsContext, batch, {
    id: randomUUID(),
    type: 'eventCreated',
    parameters: { eventId: (await createTestEvent()).id },
    actorId: null,
    entryIds: [(await readOwnDocument('rosterEntries', memberId))!.id],
  });
  await batch.commit();
}

test('an admin turns mail on, gets an event by mail, unsubscribes and subscribes again', async ({
  openApp,
}) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const readEmailPreferences = async () =>
    (await adminFirestore.doc(`memberSettings/${admin.id}`).get()).get('emailPreferences');
  const readDevice = async () => (await readOwnDocument('deviceTokens', admin.id))?.data();
  const page = await openApp(admin);
  await openAdministration(page, 'E-mail to members');
  await page.getByRole('switch', { name: 'Send e-mails' }).click();
  await expect(page.getByText('The e-mails below go out by themselves')).toBeVisible();

  await enqueueEventMail(admin.id);
  await expect
    .poll(() => readMails(admin.email))
    .toMatchObject([
      {
        headers: { 'list-unsubscribe-post': 'List-Unsubscribe=One-Click' },
        attachments: [
          { fileName: 'event.ics', text: expect.stringContaining('SUMMARY:Annual meeting') },
        ],
      },
    ]);
  const [mail] = await readMails(admin.email);
  const unsubscribeUrl = mail!.headers['list-unsubscribe']!.slice(1, -1);
  expect(mail!.html).toContain(`href="${unsubscribeUrl}"`);
  const linkPage = await page.context().newPage();
  await linkPage.goto(unsubscribeUrl);
  await getButton(linkPage, 'Unsubscribe').click();
  await expect(linkPage.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();
  await linkPage.close();

  await page.goto('/');
  await openProfileRow(page, 'Notification settings');
  await expect(page.getByRole('switch', { checked: false })).toHaveAccessibleName(
    'Events by e-mail',
  );
  await page.getByRole('switch', { name: 'Events by e-mail' }).click();
  await expect.poll(readEmailPreferences).toEqual({ events: true });

  // A mail client's own button, as RFC 8058 specifies it.
  await page.request.post(unsubscribeUrl, { multipart: { 'List-Unsubscribe': 'One-Click' } });
  await expect(page.getByRole('switch', { name: 'Events by e-mail' })).not.toBeChecked();

  await expect.poll(readDevice).toMatchObject({ isPermissionMissing: true });
  await getButton(page, 'Turn on').click();
  await expect.poll(readDevice).toMatchObject({ isPermissionMissing: false });
});
