import { DAY_MS } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { readBrand } from '../../../functions/src/brand/readBrand';
import { createMail } from '../../../functions/src/mail/createMail';
import { readRosterEntry } from '../../../functions/src/roster/rosterQueries';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { openAdministration } from '../../e2e/admin/adminSteps';
import { adminFirestore, endpoints, functionsContext } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { captureScreen, captureViewport } from '../../support/captureScreen';

test('a notice in the Feed, its mail and its page', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await expect(getButton(page, 'I’ve read this')).toBeVisible();
  await captureScreen(page, 'notice-in-feed');

  const [notice] = await adminFirestore.collection('officialNotices').listDocuments();
  const entry = await readRosterEntry(adminFirestore, { memberId: TEST_LOGINS.member.id });
  const mailing = { type: 'officialNotice', parameters: { postId: notice!.id } } as const;
  const brand = await readBrand(functionsContext);
  const mail = await createMail(functionsContext, brand, mailing, { ...entry!, updatedAt: 0 });
  const mailPage = await page.context().newPage();
  await mailPage.setContent(mail!.html!);
  for (const viewport of ['narrow', 'tablet'] as const) {
    await mailPage.setViewportSize(VIEWPORTS[viewport]);
    await captureViewport(mailPage, `notice-mail.${viewport}`);
  }
  await mailPage.goto(endpoints.devServerUrl + /\/mail\/confirm-notice\S+/.exec(mail!.text)![0]);
  await captureScreen(mailPage, 'notice-page');
});

test('the composer and the report of a notice', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await getButton(page, 'New post').click();
  await page.getByRole('switch', { name: 'Publish as news' }).check();
  await page.getByRole('switch', { name: 'Official notice' }).check();
  await captureScreen(page, 'notice-composer');
  await getButton(page, 'Back').click();

  await openAdministration(page);
  const row = page.getByRole('button', { name: /confirmed · \d+ not reached/ });
  await row.scrollIntoViewIfNeeded();
  await captureViewport(page, 'notice-row');
  await row.click();
  await expect(getButton(page, 'Export the list')).toBeVisible();
  await captureScreen(page, 'notice-report');
  await getButton(page, 'Export the list').click();
  await captureScreen(page, 'notice-export');
});

test('all notices, and the report of one whose recipient was deleted', async ({ openApp }) => {
  const notice = adminFirestore.doc(`officialNotices/${randomUUID()}`);
  const delivery = adminFirestore.doc(`mailDeliveries/${notice.id}_deleted-entry`);
  const updatedAt = new Date(Date.now() - 100 * DAY_MS);
  await notice.set({
    title: 'Change to the membership fee',
    mailingIds: [notice.id],
    createdAt: updatedAt,
    updatedAt,
  });
  await delivery.set({
    mailingId: notice.id,
    entryId: 'deleted-entry',
    status: 'sent',
    deferralCount: 0,
    nextAttemptAt: null,
    updatedAt,
  });
  try {
    const page = await openApp(TEST_LOGINS.organizationAdmin);
    await openAdministration(page);
    await getButton(page, 'All official notices').click();
    const row = getButton(page, /^Change to the membership fee/);
    await expect(row).toBeVisible();
    await captureScreen(page, 'notice-list');
    await row.click();
    await expect(page.getByText('No longer on the list')).toBeVisible();
    await captureScreen(page, 'notice-report-former-member');
  } finally {
    await Promise.all([notice.delete(), delivery.delete()]);
  }
});
