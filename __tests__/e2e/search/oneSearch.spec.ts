import { DAY_MS, HOUR_MS } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildAttachment } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { createTestGroup, createTestMembers } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { createTestEvent, deleteAllEvents } from '../../support/events';
import { waitForCacheEntry } from '../../support/waitForCacheEntry';
import { getArticle } from '../feed/feedHelpers';
import { getSearchField } from './searchPage';

test('one search finds what the member may read, offline too, and leads into chat search', async ({
  openApp,
  expectedErrors,
}) => {
  // Only the next events are cached, and those of earlier tests could fill that list.
  await deleteAllEvents();
  const word = `q${randomUUID().slice(-12)}`;
  const [member, other] = await createTestMembers([{}, { displayName: `Ada ${word}` }]);
  const [ownGroup, ...closedGroups] = await Promise.all([
    createTestGroup({ admins: [member] }),
    createTestGroup({ name: `Listed ${word}`, visibility: 'request', admins: [other] }),
    createTestGroup({ name: `Hidden ${word}`, visibility: 'hidden', admins: [other] }),
  ]);
  const startsAt = Date.now() - 2 * DAY_MS;
  for (const { id: groupId } of [ownGroup, ...closedGroups]) {
    const title = `${groupId === ownGroup.id ? 'Readable' : 'Forbidden'} ${word}`;
    const attachments = [
      buildAttachment({ kind: 'file', mime: 'application/pdf', fileName: `${title}.pdf` }),
    ];
    await storeFeedContent([buildPost({ groupId, authorId: other.id, text: title, attachments })]);
    await createTestEvent({ groupId, title, startsAt, endsAt: startsAt + HOUR_MS });
  }
  await createTestEvent({ groupId: ownGroup.id, title: `Upcoming ${word}` });

  const page = await openApp(member);
  await expect(getArticle(page, word)).toBeAttached();
  await waitForCacheEntry(page, '/events', `Upcoming ${word}`);
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(word.toUpperCase());
  const getRows = (name: string) =>
    getButton(page.getByRole('group', { name, exact: true }), new RegExp(word));
  await expect(getRows('Events')).toHaveText([/Upcoming/]);
  for (const name of ['Posts', 'Files']) await expect(getRows(name)).toHaveText([/Readable/]);
  await expect(page.getByText(/^Connect to search/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText(/^Searched /)).toBeVisible();
  await expect(getRows('People')).toHaveText([/Ada/]);
  await expect(getRows('Groups')).toHaveText([/Listed/]);
  await expect(getRows('Events')).toHaveText([/Upcoming/, /Readable/]);
  for (const name of ['Posts', 'Files']) await expect(getRows(name)).toHaveText([/Readable/]);

  await getRows('Posts').click();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeVisible();
  await expect(getArticle(page, word)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Search your chats/).click();
  await expect(getSearchField(page)).toHaveValue(word.toUpperCase());
});
