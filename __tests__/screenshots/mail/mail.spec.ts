import { DAY_MS, rosterEntrySchema } from '@clubroom/domain';
import type { Query } from 'firebase-admin/firestore';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { readBrand } from '../../../functions/src/brand/readBrand';
import { parseDocument } from '../../../functions/src/core/documents';
import { createMail } from '../../../functions/src/mail/createMail';
import { openAdministration } from '../../e2e/admin/adminSteps';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen, captureViewport } from '../../support/captureScreen';
import { createDirectChat, readChannel } from '../../support/chats';
import { waitUntil } from '../../support/waitUntil';

const MAIL_WIDTHS = { narrow: 320, wide: 900 };

async function readIds(query: Query) {
  return (await query.get()).docs.map(({ id }) => id);
}

async function readEntry(memberId: string) {
  const query = adminFirestore.collection('rosterEntries').where('memberId', '==', memberId);
  return parseDocument((await query.get()).docs[0], rosterEntrySchema)!;
}

async function createEntryWithUnreadMessages() {
  const member = await createTestMember();
  for (const senderName of ['Ada Sample', 'Tom Tester']) {
    const { channelId, sendMessage } = await createDirectChat(member, senderName);
    await sendMessage('Hello', { createdAt: Date.now() - DAY_MS });
    await waitUntil(() => readChannel(channelId));
  }
  return readEntry(member.id);
}

test('the admin’s switch', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'E-mail to members');
  await expect(page.getByRole('switch', { name: 'Send e-mails' })).toBeChecked();
  await captureScreen(page, 'mail-settings');
});

test('each mail, narrow and wide, and the unsubscribe pages', async ({ page }) => {
  const sampleEntry = await readEntry(TEST_LOGINS.member.id);
  const postIds = await readIds(
    adminFirestore.collection('posts').where('isNews', '==', true).limit(2),
  );
  const eventIds = await readIds(
    adminFirestore.collection('events').where('startsAt', '>', new Date()).limit(5),
  );
  const groupIds = await readIds(adminFirestore.collection('groups'));
  const postCountsByGroupId = Object.fromEntries(groupIds.map((id, index) => [id, index % 3]));
  const brand = await readBrand(functionsContext);

  let unsubscribeUrl = '';
  for (const [type, parameterCandidates] of [
    ['news', postIds.map((postId) => ({ postId }))],
    ['eventCreated', eventIds.map((eventId) => ({ eventId }))],
    ['unreadDigest', [{ sinceMs: Date.now() - 7 * DAY_MS }]],
    ['weeklyDigest', [{ postIds, eventIds, postCountsByGroupId }]],
  ] as const) {
    const entry = type === 'unreadDigest' ? await createEntryWithUnreadMessages() : sampleEntry;
    const mails = await Promise.all(
      parameterCandidates.map((parameters) =>
        createMail(functionsContext, brand, { type, parameters }, entry),
      ),
    );
    const mail = mails.find((candidate) => candidate !== null)!;
    unsubscribeUrl = mail.unsubscribeUrl!;
    await page.setContent(mail.html!);
    for (const [widthName, width] of Object.entries(MAIL_WIDTHS)) {
      await page.setViewportSize({ width, height: 1200 });
      await captureViewport(page, `${type}.${widthName}`);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
        width,
      );
    }
  }

  await page.goto(unsubscribeUrl);
  await captureScreen(page, 'unsubscribe');
  await getButton(page, 'Unsubscribe').click();
  await expect(page.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();
  await captureScreen(page, 'unsubscribed');
});
