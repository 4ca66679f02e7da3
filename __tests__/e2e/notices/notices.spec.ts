import { readFile } from 'node:fs/promises';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { readMails } from '../../support/devServer';
import { addRosterAddress } from '../../support/rosterEntries';
import { chooseInDialog, openAdministration } from '../admin/adminSteps';
import { getArticle } from '../feed/feedHelpers';

const NOTICE_TEXT = 'Notice of the general meeting';
const mailSettings = adminFirestore.doc('organizationSettings/mail');
const earlierNotice = adminFirestore.doc('officialNotices/earlier-notice');

// A notice would head the Feed of every later test.
test.afterEach(async () => {
  const { docs } = await adminFirestore
    .collection('posts')
    .where('isOfficialNotice', '==', true)
    .get();
  const references = docs.flatMap(({ id, ref }) => [
    ref,
    adminFirestore.doc(`officialNotices/${id}`),
  ]);
  await Promise.all(
    [mailSettings, earlierNotice, ...references].map((reference) => reference.delete()),
  );
});

test('an admin sends a notice, people confirm it in the app and by mail, and the rest are exported', async ({
  openApp,
}) => {
  const [admin, member, email, unconfirmedEmail] = await Promise.all([
    createTestMember({ isOrganizationAdmin: true }),
    createTestMember(),
    addRosterAddress(),
    addRosterAddress(),
    mailSettings.delete(),
    earlierNotice.set({
      title: 'Earlier notice',
      mailingIds: [earlierNotice.id],
      createdAt: new Date(),
      updatedAt: new Date(),
    }),
  ]);
  const page = await openApp(admin);
  await getButton(page, 'New post').click();
  await page.getByRole('switch', { name: 'Publish as news' }).check();
  await page.getByRole('switch', { name: 'Official notice' }).check();
  await page.getByRole('textbox', { name: 'Your post' }).fill(NOTICE_TEXT);
  await expect(getButton(page, 'Send')).toBeDisabled();
  await page.getByRole('switch', { name: 'Send e-mails' }).click();
  await getButton(page, 'Send').click();
  await chooseInDialog(page, 'Send notice');
  await expect(getButton(page, 'See who confirmed')).toBeVisible();

  const group = await createTestGroup({ admins: [member] });
  await storeFeedContent([
    buildPost({ groupId: group.id, authorId: member.id, text: 'Newer post' }),
  ]);
  const memberPage = await openApp(member);
  const firstArticle = memberPage.getByRole('article').first();
  await expect(getArticle(memberPage, 'Newer post')).toBeVisible();
  await expect(firstArticle).toContainText(NOTICE_TEXT);
  await getButton(memberPage, 'I’ve read this').click();
  await expect(getArticle(memberPage, NOTICE_TEXT)).toContainText('You’ve confirmed this');
  await expect(firstArticle).toContainText('Newer post');

  await expect.poll(() => readMails(email), { timeout: 60_000 }).toHaveLength(1);
  const [mail] = await readMails(email);
  const linkPage = await page.context().newPage();
  await linkPage.goto(endpoints.devServerUrl + /\/mail\/confirm-notice\S+/.exec(mail!.text)![0]);
  await getButton(linkPage, 'I’ve read this').click();
  await expect(linkPage.getByRole('heading')).toHaveText('Thank you for confirming');
  await linkPage.close();

  await openAdministration(page);
  await getButton(page, 'All official notices').click();
  await expect(getButton(page, /^Earlier notice/)).toBeVisible();
  await page.getByRole('button', { name: NOTICE_TEXT }).click();
  await page.getByRole('tab', { name: 'Confirmed · 3' }).click();
  await page.getByRole('searchbox').fill(email);
  await expect(page.getByRole('button', { name: email })).toContainText('By the e-mail’s link');
  await getButton(page, 'Export the list').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Everyone who hasn’t confirmed' }).click();
  const csvText = await readFile(await (await download).path(), 'utf8');
  expect(csvText).toContain(unconfirmedEmail);
  expect(csvText).not.toContain(email);
});
