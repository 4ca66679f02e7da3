import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildPost } from '../../builders/post';
import { chooseInDialog } from '../../e2e/admin/adminSteps';
import { chooseMenuAction, getArticle } from '../../e2e/feed/feedHelpers';
import { getRow, getTab } from '../../e2e/groups/groupSteps';
import { chooseMessageAction, openMessageMenu } from '../../e2e/messages/conversationHelpers';
import { createSpammedGroup } from '../../e2e/moderation/createSpammedGroup';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('a pause, for the moderator and for the member', async ({ openApp }) => {
  const { moderator, spammer, path } = await createSpammedGroup();
  const page = await openApp(moderator, { path });
  await openMessageMenu(page, 'Free delivery');
  await captureScreen(page, 'moderator-menu');
  await page.reload();
  await chooseMessageAction(page, 'Free delivery', 'Warn, pause or ban', 'Spam');
  await expect(page.getByRole('checkbox', { name: '6 messages' })).toBeVisible();
  await captureScreen(page, 'pause-sheet');
  await chooseInDialog(page, 'Pause for 1 day');

  const spammerPage = await openApp(spammer, { path });
  await expect(getButton(spammerPage, 'I understand')).toBeVisible();
  await captureScreen(spammerPage, 'pause-notice');
  await chooseInDialog(spammerPage, 'I understand');
  await captureScreen(spammerPage, 'paused-chat');
});

test('a warning from a post and a ban from a profile', async ({ openApp }) => {
  const { moderator, spammer, group } = await createSpammedGroup();
  const post = buildPost({ groupId: group.id, authorId: spammer.id, text: 'Lamps for sale' });
  await storeFeedContent([post]);
  const page = await openApp(moderator, { path: `/posts/${post.id}` });
  await chooseMenuAction(page, post.text, 'Warn, pause or ban');
  await getTab(page, 'Warn').click();
  await chooseInDialog(page, 'Send warning');
  await expect(page.getByText('Give a reason')).toBeVisible();
  await captureScreen(page, 'warning-sheet');

  const profilePage = await openApp(moderator, { path: `/members/${spammer.id}` });
  await expect(profilePage.getByText('You are both members')).toBeVisible();
  await getButton(profilePage, 'More options').click();
  await getRow(profilePage, 'Warn, pause or ban').click();
  await getTab(profilePage, 'Ban').click();
  await chooseInDialog(profilePage, 'Spam');
  await expect(profilePage.getByRole('checkbox', { name: '6 messages and 1 post' })).toBeChecked();
  await captureScreen(profilePage, 'ban-sheet');
});

test("a group's report", async ({ openApp }) => {
  const { moderator, member, group, path } = await createSpammedGroup();
  const reporterPage = await openApp(member, { path });
  await chooseMessageAction(reporterPage, 'Free delivery', 'Report');
  await reporterPage.getByRole('radio', { name: 'Spam or scam' }).click();
  await getButton(reporterPage, 'Send report').scrollIntoViewIfNeeded();
  await captureScreen(reporterPage, 'group-report-form');
  await getButton(reporterPage, 'Send report').click();

  const page = await openApp(moderator, { path: `/groups/${group.id}` });
  await expect(page.getByText('1 report to review')).toBeVisible();
  await getButton(page, 'Group settings').click();
  await expect(getRow(page, '1 report to review')).toBeVisible();
  await captureScreen(page, 'overview-report');
  await getRow(page, '1 report to review').click();
  const card = getArticle(page, 'Free delivery');
  await expect(card).toContainText('Reported by a member');
  await captureScreen(page, 'group-reports');
  await getButton(card, 'Take action').click();
  await chooseInDialog(page, 'Remove message');
  await expect(page.getByRole('dialog')).toContainText('can’t be restored');
  await chooseInDialog(page, 'Remove message');
  await expect(page.getByText('No open reports')).toBeVisible();
});

test('who can write', async ({ openApp }) => {
  const { admin, member, group } = await createSpammedGroup();
  const path = `/groups/${group.id}`;
  const page = await openApp(admin, { path });
  await getButton(page, 'Group settings').click();
  await getRow(page, 'Who can write').click();
  for (const name of ['Who can post', 'Who can chat'])
    await page
      .getByRole('radiogroup', { name })
      .getByRole('radio', { name: 'Admins and moderators' })
      .click();

  const memberPage = await openApp(member, { path });
  await expect(memberPage.getByText('Only admins and moderators can post')).toBeVisible();
  await expect(getButton(memberPage, /^Group chat, \d unread$/)).toBeVisible();
  await captureScreen(memberPage, 'post-policy');
  await getButton(memberPage, /^Group chat/).click();
  await expect(memberPage.getByText('Only admins and moderators can write')).toBeVisible();
  await captureScreen(memberPage, 'chat-policy');
  await captureScreen(page, 'write-policy');
});
