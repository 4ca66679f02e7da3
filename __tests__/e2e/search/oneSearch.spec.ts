import { DAY_MS, HOUR_MS } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildAttachment } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { createTestGroup, createTestMembers } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createTestEvent } from '../../support/events';
import { getArticle } from '../feed/feedHelpers';
import { getSearchField } from './searchPage';

test('one search finds what the member may read, and leads into chat search', async ({
  openApp,
}) => {
  const word = `q${randomUUID().slice(-12)}`;
  const [member, other] = await createTestMembers([{}, { displayName: `Ada ${word}` }]);
  const [ownGroup, ...closedGroups] = await Promise.all([
    createTestGroup({ admins: [member] }),
    createTestGroup({ name: `Listed ${word}`, visibility: 'request', admins: [other] }),
    createTestGroup({ name: `Hidden ${word}`, visibility: 'hidden', admins: [other] }),
  ]);
  const createdAt = Date.now() - 2 * DAY_MS;
  for (const { id: groupId } of [ownGroup, ...closedGroups]) {
    const title = `${groupId === ownGroup.id ? 'Readable' : 'Forbidden'} ${word}`;
    const attachments = [
      buildAttachment({ kind: 'file', mime: 'application/pdf', fileName: `${title}.pdf` }),
    ];
    await storeFeedContent([
      buildPost({ groupId, authorId: other.id, text: title, attachments, createdAt }),
    ]);
    await createTestEvent({ groupId, title, startsAt: createdAt, endsAt: createdAt + HOUR_MS });
  }

  const page = await openApp(member);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(word.toUpperCase());
  await expect(page.getByText(/^Searched /)).toBeVisible();
  const getRows = (name: string) =>
    getButton(page.getByRole('group', { name, exact: true }), new RegExp(word));
  await expect(getRows('People')).toHaveText([/Ada/]);
  await expect(getRows('Groups')).toHaveText([/Listed/]);
  for (const name of ['Events', 'Posts', 'Files'])
    await expect(getRows(name)).toHaveText([/Readable/]);

  await getRows('Posts').click();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeVisible();
  await expect(getArticle(page, word)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Search your chats/).click();
  await expect(getSearchField(page)).toHaveValue(word.toUpperCase());
});
