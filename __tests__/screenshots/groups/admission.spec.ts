import { randomUUID } from 'node:crypto';
import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { SAMPLE_INVITATION_SECRET } from '../../../dev/seed/seedAdmission';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getRow, getTab } from '../../e2e/groups/groupSteps';
import { createTestGroup, createTestMember, writeDocuments } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

const { groupAdmin, company } = TEST_LOGINS;

test('Admission settings, invitation links and declining', async ({ openApp }) => {
  const page = await openApp(groupAdmin, { path: `/groups/${SAMPLE_GROUPS.bookCircle.id}` });
  await getButton(page, 'Invite people').click();
  await expect(page.getByText('3 of 10 used')).toBeVisible();
  await captureScreen(page, 'invitation-links');
  await getButton(page, 'New link').click();
  await captureScreen(page, 'new-invitation-link');
  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();

  await getButton(page, 'Group settings').click();
  await getRow(page, 'Rules, questions and welcome').click();
  await expect(page.getByRole('textbox', { name: 'Rule 1' })).toBeVisible();
  await captureScreen(page, 'admission-rules');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admission-welcome');
  await getButton(page, 'Back').click();

  await getTab(page, 'Requests').click();
  await page
    .getByRole('button', { name: /^Decline (?!all)/ })
    .first()
    .click();
  await captureScreen(page, 'decline-request');
});

test('Opening an invitation link', async ({ openApp }) => {
  const page = await openApp(company, { path: `/invitations/${SAMPLE_INVITATION_SECRET}` });
  await expect(getButton(page, 'Accept rules and join')).toBeVisible();
  await captureScreen(page, 'invitation');
  await page.goto(`/invitations/${randomUUID()}`);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await captureScreen(page, 'invitation-unusable');
});

test('The welcome of a new member', async ({ openApp }) => {
  const member = await createTestMember({ displayName: 'Ivy Sample' });
  const group = await createTestGroup({
    admins: [member],
    name: 'Sailing',
    visibility: 'hidden',
    getJoinedAt: () => Date.now(),
  });
  const text = 'We sail on Wednesdays from the east jetty. Bring a life jacket and a towel.';
  await writeDocuments([[`groupWelcomes/${group.id}`, { text }]]);
  const page = await openApp(member, { path: `/groups/${group.id}` });
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, 'group-welcome');
});
