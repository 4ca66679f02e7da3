import { collections, getJoinPath } from '@clubroom/domain';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { openAdministration } from '../../e2e/admin/adminSteps';
import { adminFirestore, endpoints } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { captureScreen, captureViewport } from '../../support/captureScreen';
import { readMails } from '../../support/devServer';

const admin = TEST_LOGINS.organizationAdmin;

test('the invitation form, its mail and its page', async ({ openApp }) => {
  const page = await openApp(admin);
  await openAdministration(page);
  await expect(page.getByText('have joined')).toBeVisible();
  await expect(page.getByText('6 of 6')).toBeVisible();
  await captureScreen(page, 'setup-checklist');
  await getButton(page, /^Invite \d+ people$/).click();
  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeVisible();
  await captureScreen(page, 'invitation-form');
  await getButton(page, 'Send me a test').click();
  await expect(page.getByText('Test sent')).toBeVisible();

  const mailPage = await page.context().newPage();
  await mailPage.setContent((await readMails(admin.email)).at(-1)!.html!);
  for (const viewport of ['tall', 'tablet'] as const) {
    await mailPage.setViewportSize(VIEWPORTS[viewport]);
    await captureViewport(mailPage, `invitation-mail.${viewport}`);
  }
  await mailPage.goto(endpoints.devServerUrl + getJoinPath('abel@example.org'));
  await captureScreen(mailPage, 'invitation-page');
});

test('a mailing that waits for the daily limit', async ({ openApp }) => {
  const mailings = adminFirestore.collection(collections.mailings.getPath());
  const sampleMailing = (await mailings.where('type', '==', 'invitation').get()).docs[0]!;
  const stateReference = adminFirestore.doc(collections.mailQueueState.getDocumentPath());
  await sampleMailing.ref.update({ counts: { pending: 400, sent: 999, refused: 1, skipped: 0 } });
  await stateReference.set({ pauseReason: 'dailyLimit' });
  try {
    const page = await openApp(admin);
    await openAdministration(page);
    await page.getByRole('button', { name: 'Progress and refused addresses' }).click();
    await expect(page.getByRole('button', { name: '@example.org' })).toBeVisible();
    await captureScreen(page, 'invitations');
  } finally {
    await Promise.all([sampleMailing.ref.set(sampleMailing.data()), stateReference.delete()]);
  }
});
