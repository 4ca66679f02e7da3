import { collections, getDirectChannelId, HOUR_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import moment from 'moment-timezone';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { buildMessage } from '../../../dev/seed/buildMessage';
import { writeChatHistory } from '../../../dev/seed/writeChatHistory';
import { writeMessages } from '../../../dev/seed/writeMessages';
import {
  adminFirestore,
  createTestGroup,
  createTestMembers,
  startUsageMeter,
} from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import { expectRowTexts } from '../../support/expectRowTexts';
import { writeReadCursor } from '../messages/conversationHelpers';
import { getResults, getSearchField, openChatSearch, pickFilter } from './searchPage';

/** `buildDirectMessage` creates a message from `other`, `hoursAgo` in the past. */
async function createDirectChat(otherName = 'Tilda Treasurer') {
  const [member, other] = await createTestMembers([{}, { displayName: otherName }]);
  const channelId = getDirectChannelId(member.id, other.id);
  const nowMs = Date.now();
  const buildDirectMessage = (hoursAgo: number, text: string, overrides = {}) =>
    buildMessage({
      channelId,
      senderId: other.id,
      text,
      createdAt: nowMs - hoursAgo * HOUR_MS,
      ...overrides,
    });
  return { member, other, channelId, buildDirectMessage };
}

// The events of a bulk write would delay the next test's triggers.
test.afterEach(waitForTriggers);

test('acceptance 09: "budget" with "has attachment" lists only matches with attachments, and a tap jumps to one', async ({
  openApp,
}) => {
  const { member, other, channelId, buildDirectMessage } = await createDirectChat();
  const group = await createTestGroup({
    name: 'Finance Circle',
    admins: [other],
    members: [member],
  });
  const [figures, budget] = await storeSampleAttachments(other.id, [
    { pdf: 'Figures' },
    { pdf: 'Budget 2027' },
  ]);
  await writeMessages([
    // Taller than the window, so that only a jump brings the older messages into view.
    buildDirectMessage(1, 'Small talk\n'.repeat(80)),
    buildDirectMessage(40, 'Is the budget ready?'),
    buildDirectMessage(41, 'Unrelated file', { attachments: [figures] }),
    buildDirectMessage(42, 'Here it is', { channelId: group.id, attachments: [budget] }),
    buildDirectMessage(43, 'First budget draft', { attachments: [figures] }),
  ]);
  await adminFirestore.doc(collections.chatPrefs.getDocumentPath(member.id, channelId)).set({
    memberId: member.id,
    channelId,
    archived: true,
    archivedAt: new Date(),
    mutedUntil: null,
    lastReadCursor: null,
  });
  const page = await openApp(member);
  await openChatSearch(page);

  await getSearchField(page).fill('budget');
  await expectRowTexts(getResults(page), [
    'Is the budget ready?',
    'Budget 2027.pdf',
    'First budget draft',
  ]);
  await page.getByRole('checkbox', { name: 'Has attachment' }).click();
  await expectRowTexts(getResults(page), ['Finance Circle', 'First budget draft']);
  await expect(page.getByTestId('search-match')).toHaveText([/^budget$/i, /^budget$/i]);

  await getResults(page).filter({ hasText: 'First budget draft' }).click();
  await expect(page.getByTestId('marked-message')).toContainText('First budget draft');
  await expect(page.getByTestId('marked-message')).toBeInViewport();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getResults(page)).toHaveCount(2);
  await expect(getSearchField(page)).toHaveValue('budget');
});

test('filters without text, drops deleted messages and lost groups, and searches the cache offline', async ({
  openApp,
  expectedErrors,
}) => {
  const { member, other, channelId, buildDirectMessage } = await createDirectChat(
    createUniqueName('Åsa Q.'),
  );
  const group = await createTestGroup({ name: 'Garden Crew', admins: [other], members: [member] });
  const deletedMessage = buildDirectMessage(3, 'Sent by mistake');
  await writeMessages([
    buildDirectMessage(1, 'Bring gloves', { channelId: group.id }),
    buildDirectMessage(2, 'My own reply', { senderId: member.id }),
    deletedMessage,
  ]);
  const page = await openApp(member);
  await openChatSearch(page);

  await pickFilter(page, 'Chat', 'garden', 'Garden Crew');
  await expectRowTexts(getResults(page), ['Bring gloves']);
  await page.getByRole('button', { name: 'Remove filter: In Garden Crew' }).click();
  await pickFilter(page, 'Sender', `${other.displayName.slice(-6)} asa`, other.displayName);
  await expectRowTexts(getResults(page), ['Bring gloves', 'Sent by mistake']);

  await adminFirestore
    .doc(`channels/${channelId}/messages/${deletedMessage.id}`)
    .update({ text: '', deletedAt: new Date(), updatedAt: new Date() });
  await expectRowTexts(getResults(page), ['Bring gloves']);
  await adminFirestore.doc(`accounts/${member.id}`).update({ groupIds: [] });
  await expect(page.getByText('No messages found')).toBeVisible();

  await page.goto(`/chats/${channelId}`);
  await expect(page.getByRole('article').filter({ hasText: 'My own reply' })).toBeVisible();
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Search this chat' }).click();
  await getSearchField(page).fill('own');
  await expectRowTexts(getResults(page), ['You: My own reply']);
  await expect(page.getByText('Only messages saved on this device are searched')).toBeVisible();
});

test('on a tablet, finds a blocked member’s messages in their chat, and each tap shows the result', async ({
  openApp,
}) => {
  const { member, other, channelId, buildDirectMessage } = await createDirectChat();
  await writeMessages([
    buildDirectMessage(1, 'Goodbye'),
    buildDirectMessage(2, 'Small talk\n'.repeat(80)),
    buildDirectMessage(3, 'The budget is final'),
  ]);
  await adminFirestore
    .doc(collections.blocks.getDocumentPath(member.id, other.id))
    .set({ memberId: member.id, blockedMemberId: other.id, createdAt: new Date() });
  const page = await openApp(member, { path: `/chats/${channelId}`, viewport: VIEWPORTS.tablet });
  await page.getByRole('button', { name: 'Search this chat' }).click();
  await getSearchField(page).fill('budget');
  await expectRowTexts(getResults(page), ['The budget is final']);
  const markedMessage = page.getByTestId('marked-message');

  await getResults(page).click();
  await expect(markedMessage).toBeInViewport();
  await page.getByRole('button', { name: /^Go to the newest message/ }).click();
  await expect(markedMessage).toBeHidden();

  await getResults(page).click();
  await expect(markedMessage).toBeInViewport();
});

test('searches whole local days in any script, in three device time zones', async ({ openApp }) => {
  const { member, buildDirectMessage } = await createDirectChat();
  // The days are far enough apart that no message falls within another zone's day.
  const days = ['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'].map(
    (timezoneId, index) => moment.tz('2026-06-01', timezoneId).add(3 * index, 'days'),
  );
  await writeMessages(
    days.flatMap((day) => {
      const [startMs, endMs] = [day.valueOf(), day.clone().add(1, 'day').valueOf()];
      return Object.entries({
        'Before: 预算 budget c++': startMs - 1,
        明年的预算表: startMs,
        Jahresbudget: startMs + HOUR_MS,
        'C++ course': endMs - 1,
        'After: 预算 budget c++': endMs,
      }).map(([text, createdAt]) => buildDirectMessage(0, text, { createdAt }));
    }),
  );
  // Chromium accepts a time zone override from one session only.
  const page = await openApp(member, {
    timezoneId: undefined,
    preparePage: ({ clock }) => clock.setSystemTime('2026-06-15T12:00Z'),
  });
  const session = await page.context().newCDPSession(page);

  for (const day of days) {
    await session.send('Emulation.setTimezoneOverride', { timezoneId: day.tz() });
    await openChatSearch(page);
    for (const chipName of ['Start date', 'End date']) {
      await page.getByRole('button', { name: chipName }).click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: new RegExp(`\\b${day.format('D MMMM')}`) })
        .click();
    }
    await expectRowTexts(getResults(page), ['C++ course', 'Jahresbudget', '明年的预算表']);

    for (const [query, expectedText] of [
      ['预算', '明年的预算表'],
      ['budget', 'Jahresbudget'],
      ['c++', 'C++ course'],
    ]) {
      await getSearchField(page).fill(query);
      await expectRowTexts(getResults(page), [expectedText]);
    }
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('jumps to a match 5,000 messages back in at most 150 reads, and again from the cache', async ({
  openApp,
  expectedErrors,
}) => {
  const { member, channelId, buildDirectMessage } = await createDirectChat();
  const messages = range(5200).map((index) =>
    buildDirectMessage(
      index + 1,
      index === 5000 ? 'The boathouse key is under the mat' : `Note ${index}.`,
    ),
  );
  await writeChatHistory(messages);
  // An unread chat is counted and prefetched in the background, which the meters would include.
  await writeReadCursor(member.id, messages[0]);
  const page = await openApp(member, { path: `/chats/${channelId}` });
  await page.getByRole('button', { name: 'Search this chat' }).click();
  await expect(
    page.getByRole('button', { name: 'Remove filter: With Tilda Treasurer' }),
  ).toBeVisible();
  const searchOlderButton = page.getByRole('button', { name: 'Search older messages' });

  await getSearchField(page).fill('boat');
  await expect(page.getByText(/^Searched back to \d+ \w+ \d{4}$/)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('No messages found')).toBeHidden();
  const readUsageSincePause = await startUsageMeter([member.id]);
  await getSearchField(page).fill('note 1999');
  await expectRowTexts(getResults(page), ['Note 1999.']);
  await getSearchField(page).fill('boathouse key');
  expect((await readUsageSincePause(['messages'])).rows).toEqual([]);

  await searchOlderButton.click();
  await searchOlderButton.click({ timeout: 60_000 });
  await expect(page.getByText('1 message found')).toBeVisible({ timeout: 60_000 });
  const readJumpUsage = await startUsageMeter([member.id]);
  await getResults(page).click();
  const markedMessage = page.getByTestId('marked-message');
  await expect(markedMessage).toContainText('The boathouse key');
  await expect(markedMessage).toBeInViewport();
  expect((await readJumpUsage()).readCount).toBeLessThanOrEqual(150);

  await markedMessage.hover();
  for (const [deltaY, textPattern] of [
    [-6000, /Note 51\d\d\./],
    [6000, /Note 4[0-8]\d\d\./],
  ] as const) {
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      expect(
        await page.getByRole('article').filter({ hasText: textPattern }).count(),
      ).toBeGreaterThan(0);
    }).toPass({ intervals: [50], timeout: 60_000 });
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await getSearchField(page).fill('lighthouse');
  await expect(page.getByText('No messages found')).toBeVisible();

  await page.goto('/');
  await openChatSearch(page);
  const readRepeatUsage = await startUsageMeter([member.id]);
  await getSearchField(page).fill('boathouse');
  await expect(page.getByText('1 message found')).toBeVisible();
  expect((await readRepeatUsage(['messages'])).rows).toEqual([]);
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await expect(page.getByText('Only messages saved on this device are searched')).toBeVisible();
  await getResults(page).click();
  await expect(markedMessage).toContainText('The boathouse key');
  await expect(markedMessage).toBeInViewport();
});
