import { DAY_MS } from '@clubroom/domain';
import { createPdfFile, createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createTestEvent, deleteAllEvents } from '../../support/events';
import { chooseFiles, expectImageLoaded } from '../media/mediaHelpers';

test('a group’s admin publishes an event, which its members find and open', async ({ openApp }) => {
  await deleteAllEvents();
  await createTestEvent({ startsAt: Date.now() + 5 * DAY_MS });
  const [admin, member] = [await createTestMember(), await createTestMember()];
  const group = await createTestGroup({ visibility: 'hidden', admins: [admin], members: [member] });

  const adminPage = await openApp(admin, { path: `/groups/${group.id}` });
  const pressAdminButton = (name: string | RegExp) => getButton(adminPage, name).click();
  const groupTabs = adminPage.getByRole('tablist').filter({ hasText: 'Posts' });
  await groupTabs.getByRole('tab', { name: 'Events' }).click();
  await pressAdminButton('Create event');
  await pressAdminButton(/cover/);
  await chooseFiles(adminPage, () => pressAdminButton('Choose a photo'), [
    await createPhotoFile('lake'),
  ]);
  await adminPage.getByRole('textbox', { name: 'Title' }).fill('Planning day');
  await adminPage.getByRole('switch', { name: 'All day' }).click();
  await expect(getButton(adminPage, /^Start time/)).toBeHidden();
  await adminPage.getByRole('textbox', { name: 'Location' }).fill('Rose & Crown');
  await chooseFiles(adminPage, () => pressAdminButton('Add files'), [
    await createPdfFile('Agenda'),
  ]);
  await pressAdminButton(/^More settings/);
  await adminPage
    .getByRole('textbox', { name: 'Link for joining online' })
    .fill('meet.example.org/a');
  await expect(adminPage.getByRole('switch', { name: /^Anyone with the link/ })).toBeHidden();
  await pressAdminButton('Publish event');
  await expect(adminPage.getByRole('heading', { name: 'Planning day' })).toBeVisible();

  const page = await openApp(member);
  await page.getByRole('link', { name: /Planning day.*All day/ }).click();
  await expect(page.getByRole('link', { name: /Join online.*meet\.example\.org/ })).toBeVisible();
  await expect(page.getByText('Agenda.pdf')).toBeVisible();
  await expectImageLoaded(page.locator('body'));
  await page.evaluate('void (window.open = (url) => void (window.openedUrl = url))');
  await page.getByRole('link', { name: /Open in maps/ }).click();
  await expect.poll(() => page.evaluate('window.openedUrl')).toContain('?q=Rose%20%26%20Crown');

  await page.getByRole('tab', { name: 'Events' }).click();
  const cards = getButton(page, /Planning day|Annual meeting/);
  await expect(cards).toHaveCount(2);
  await getButton(page, 'Show: All events').click();
  await getButton(page, group.name).click();
  await expect(cards).toHaveText([/Planning day/]);

  await cards.click();
  await getButton(page, 'More options').click();
  await expect(getButton(page, /^(Report|Edit event)$/)).toHaveText([/Report/]);
  await getButton(page, 'Report').click();
  await expect(page.getByRole('heading', { name: 'Report event' })).toBeVisible();
});
