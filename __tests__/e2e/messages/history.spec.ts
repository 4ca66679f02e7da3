import { noop, range } from 'es-toolkit';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { updateChannel } from '../../../functions/src/chats/updateChannel';
import { buildMessage } from '../../builders/message';
import { adminFirestore, disableTriggers, enableTriggers } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import {
  createDirectChat,
  getMessage,
  readLastReadMessageId,
  scrollToMessage,
  sendMessage,
  setVisibilityState,
  writeHistory,
  writeReadCursor,
} from './conversationHelpers';

// The conversation reads messages directly, so these tests save the cost of hundreds of triggers.
test.beforeAll(disableTriggers);
test.afterAll(enableTriggers);

test('a long history opens at the first unread message, pages both ways and follows a quote', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const getNote = await writeHistory(channelId, ada.id, 400);
  await writeReadCursor(mei.id, getNote(330));
  await updateChannel(adminFirestore, channelId, Date.now());
  const page = await openApp(mei, { path });

  await expect(page.getByText(/unread messages$/)).toBeInViewport();
  await expect(getMessage(page, 'Note 331.')).toBeInViewport();
  await expect(getMessage(page, 'Note 325.')).not.toBeInViewport();
  // The visible messages are marked read once the initial scroll has ended.
  await expect.poll(() => readLastReadMessageId(mei.id, channelId)).not.toBe(getNote(330).id);

  await test.step('an older page arrives without a jump', async () => {
    const list = page.getByRole('region', { name: 'Messages' });
    await expect(async () => {
      await list.evaluate((element) => (element.scrollTop = 0));
      await expect(getMessage(page, 'Note 282.')).toBeInViewport({ timeout: 2000 });
    }).toPass({ timeout: 20_000 });
    await expect(getMessage(page, 'Note 281.')).toBeAttached();
    const listTop = (await list.boundingBox())?.y ?? NaN;
    await expect
      .poll(async () => (await getMessage(page, 'Note 282.').boundingBox())?.y)
      .toBeCloseTo(listTop, -1);
  });

  await test.step('rotation and a visit to the profile keep the position', async () => {
    for (const viewport of [VIEWPORTS.landscape, VIEWPORTS.portrait]) {
      await page.setViewportSize(viewport);
      await expect(getMessage(page, 'Note 283.')).toBeInViewport();
    }
    await page.getByRole('heading', { name: 'Ada Sample' }).click();
    await expect(getMessage(page, 'Note 283.')).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(getMessage(page, 'Note 283.')).toBeInViewport();
  });

  await page.getByRole('button', { name: 'Go to the newest message' }).click();
  await expect(getMessage(page, 'Note 400.')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => readLastReadMessageId(mei.id, channelId)).toBe(getNote(400).id);

  await test.step('an arriving message does not move a member who reads history', async () => {
    await scrollToMessage(page, 'Note 380.', -200);
    const box = await getMessage(page, 'Note 380.').boundingBox();
    await writeMessages([
      buildMessage({ channelId, senderId: ada.id, text: 'As I said', replyToId: getNote(20).id }),
    ]);
    const newestButton = getButton(page, 'Go to the newest message, 1 unread');
    await expect(newestButton).toBeVisible();
    expect(await getMessage(page, 'Note 380.').boundingBox()).toEqual(box);
    expect(await readLastReadMessageId(mei.id, channelId)).toBe(getNote(400).id);
    await newestButton.click();
  });

  await getButton(page, 'Ada Sample Note 20.').click();
  await expect(page.getByTestId('marked-message')).toContainText('Note 20.');
  await expect(getMessage(page, 'Note 20.')).toBeInViewport({ ratio: 1 });
  await scrollToMessage(page, 'Note 1.', -600);
  await scrollToMessage(page, 'Note 75.', 500);

  await sendMessage(page, 'Back to today');
  await expect(getMessage(page, 'Back to today')).toBeInViewport({ ratio: 1 });
  await expect(getMessage(page, 'Note 400.')).toBeInViewport();
});

test('an older page does not shift a tall message that is partly above the screen', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const getNote = await writeHistory(channelId, ada.id, 100, (noteNumber) =>
    noteNumber === 52 ? '\nAgenda'.repeat(25) : '',
  );
  await writeReadCursor(mei.id, getNote(100));
  const page = await openApp(mei, { path });
  const list = page.getByRole('region', { name: 'Messages' });
  const tallMessage = getMessage(page, 'Note 52.');
  await expect(getMessage(page, 'Note 100.')).toBeInViewport();
  const listTop = (await list.boundingBox())?.y ?? NaN;
  const getHiddenHeight = async () =>
    listTop - ((await tallMessage.boundingBox({ timeout: 2000 }))?.y ?? NaN);

  // The request for the older page stays pending until its route is removed.
  await page.route(/Listen\/channel/, noop);
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = 0));
    expect(await getHiddenHeight()).toBe(0);
  }).toPass({ timeout: 20_000 });
  await list.evaluate((element) => (element.scrollTop = 400));
  await expect(getMessage(page, 'Note 64.')).toBeInViewport();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByRole('progressbar')).toBeHidden();
  expect(await getHiddenHeight()).toBe(400);

  await list.evaluate((element) => (element.scrollTop -= 360));
  let expectedHeight = 40;
  // The list prepends at an upward scroll, except while an earlier measurement settles.
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop -= 1));
    expectedHeight -= 1;
    await expect(getMessage(page, 'Note 51.')).toBeAttached({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await expect.poll(getHiddenHeight).toBeCloseTo(expectedHeight, -1);
});

test('120 messages that arrive in the background stay unread and are all reachable', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, ada, channelId, path } = await createDirectChat();
  const getNote = await writeHistory(channelId, ada.id, 3);
  const page = await openApp(mei, { path });
  await expect.poll(() => readLastReadMessageId(mei.id, channelId)).toBe(getNote(3).id);

  const noteNumbers = range(1, 121);
  const startMs = Date.now() - noteNumbers.length;
  const updates = noteNumbers.map((noteNumber) =>
    buildMessage({
      channelId,
      senderId: ada.id,
      text: `Update ${noteNumber}.`,
      createdAt: startMs + noteNumber,
    }),
  );
  await setVisibilityState(page, 'hidden');
  await writeMessages(updates.slice(0, 2));
  await expect(page.getByText('2 unread messages')).toBeVisible();
  // The system then suspends the app's connection.
  await page.context().setOffline(true);
  await writeMessages(updates.slice(2));
  await page.context().setOffline(false);
  expect(await readLastReadMessageId(mei.id, channelId)).toBe(getNote(3).id);

  await setVisibilityState(page, 'visible');
  await expect(page.getByText('99+ unread messages')).toBeInViewport();
  await expect(getMessage(page, 'Update 1.')).toBeInViewport();
  const seenNumbers = new Set<number>();
  await page.getByRole('region', { name: 'Messages' }).hover();
  await expect(async () => {
    const text = (await getMessage(page, 'Update').allTextContents()).join();
    for (const [, noteNumber] of text.matchAll(/Update (\d+)\./g))
      seenNumbers.add(Number(noteNumber));
    await page.mouse.wheel(0, 400);
    expect(seenNumbers).toEqual(new Set(noteNumbers));
  }).toPass({ intervals: [50], timeout: 60_000 });
  await scrollToMessage(page, 'Update 120.', 400);
  await expect.poll(() => readLastReadMessageId(mei.id, channelId)).toBe(updates.at(-1)?.id);
});
