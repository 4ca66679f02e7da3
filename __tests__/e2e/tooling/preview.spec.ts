import { getDirectChannelId } from '@clubroom/domain';
import { getAppUrl } from '../../../dev/browser/appPage';
import { getPreviewUrl } from '../../../dev/preview/createPreviewRouter';
import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';

test('the preview’s phones have separate sessions, exchange a message and rotate', async ({
  openApp,
}) => {
  const members = await Promise.all([createTestMember(), createTestMember()]);
  const chatPath = `/chats/${getDirectChannelId(members[0].id, members[1].id)}`;
  const json = members.map((member) => ({ label: member.email, url: getAppUrl(member, chatPath) }));
  const page = await openApp(null, {
    path: getPreviewUrl(),
    viewport: { width: 1440, height: 940 },
    preparePage: (blankPage) =>
      blankPage.route('**/logins.json', (route) => route.fulfill({ json })),
  });
  const sender = page.getByTitle('Phone 1').contentFrame().locator('body');
  const recipient = page.getByTitle('Phone 2').contentFrame().locator('body');

  await sender.getByRole('textbox').fill('Hello from the left');
  await getButton(sender, 'Send').click();
  await expect(recipient.getByText('Hello from the left').filter({ visible: true })).toBeVisible();

  await expect(recipient.getByRole('tab', { name: 'Feed' })).toBeHidden();
  await getButton(page.getByRole('region', { name: 'Phone 2' }), 'Rotate').click();
  await expect(recipient.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(
    page.getByTitle('Inbox').contentFrame().getByText('Development inbox'),
  ).toBeVisible();
});
