import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { getDialog } from '../groups/groupSteps';
import {
  chooseMessageAction,
  getComposer,
  getMessage,
  getStatus,
  sendMessage,
} from '../messages/conversationHelpers';
import { createSpammedGroup } from './createSpammedGroup';

test('a moderator stops a spammer in four taps, who sees why and keeps a queued message', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { moderator, spammer, path } = await createSpammedGroup();
  const spammerPage = await openApp(spammer, { path });
  await expect(getMessage(spammerPage, 'Everything must go')).toBeVisible();
  await spammerPage.context().setOffline(true);
  await sendMessage(spammerPage, 'One more offer');
  await expect(getStatus(spammerPage, 'One more offer', 'Pending')).toBeVisible();

  const page = await openApp(moderator, { path });
  await chooseMessageAction(page, 'Everything must go', 'Warn, pause or ban');
  const sheet = getDialog(page, 'Pause Sam Example’s writing');
  await getButton(sheet, 'Spam').click();
  await expect(sheet.getByRole('checkbox', { name: 'Remove Sam’s 6 messages' })).toBeChecked();
  await getButton(sheet, 'Pause for 1 day').click();
  await expect(getMessage(page, 'removed by an admin or moderator')).toHaveCount(6);

  await spammerPage.context().setOffline(false);
  const notice = getDialog(spammerPage, 'Your writing in Reading Room was paused');
  await expect(notice).toContainText('Please don’t post spam');
  await getButton(notice, 'I understand').click();
  await expect(spammerPage.getByText(/is paused until/)).toContainText('Please don’t post spam');
  await expect(getComposer(spammerPage)).toHaveCount(0);
  await expect(getStatus(spammerPage, 'One more offer', 'Not sent')).toBeVisible();
});
