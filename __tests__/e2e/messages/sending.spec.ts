import { collections } from '@clubroom/domain';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { adminFirestore } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { attachFiles, expectImageLoaded } from '../media/mediaHelpers';
import {
  chooseMessageAction,
  createDirectChat,
  getComposer,
  getMessage,
  getStatus,
  sendMessage,
  writeHistory,
} from './conversationHelpers';

test('acceptance 11: a message sent offline shows as pending and sends once online', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, ada, channelId, path } = await createDirectChat();
  const countStoredMessages = async () =>
    (await adminFirestore.collection(`channels/${channelId}/messages`).get()).size;
  const page = await openApp(mei, { path });
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline. Messages will send later.')).toBeVisible();
  await sendMessage(page, 'I’ll save you a seat');
  await expect(getStatus(page, 'I’ll save you a seat', 'Pending')).toBeVisible();
  expect(await countStoredMessages()).toBe(0);

  await page.context().setOffline(false);
  await expect(getStatus(page, 'I’ll save you a seat', 'Sent')).toBeVisible();
  expect(await countStoredMessages()).toBe(1);

  await test.step('a rejected message can be discarded or retried', async () => {
    const block = adminFirestore.doc(collections.blocks.getDocumentPath(ada.id, mei.id));
    await block.set({});
    await sendMessage(page, 'Are you there?');
    await sendMessage(page, 'Never mind');
    await expect(getButton(page, 'Retry sending')).toHaveCount(2);
    await chooseMessageAction(page, 'Never mind', 'Discard', 'Discard');
    await expect(getMessage(page, 'Never mind')).toHaveCount(0);
    await block.delete();
    await getButton(page, 'Retry sending').click();
    await expect(getStatus(page, 'Are you there?', 'Sent')).toBeVisible();
    expect(await countStoredMessages()).toBe(2);
  });
});

test('two members see typing, receipts, replies, reactions, edits, deletions and photos live', async ({
  openApp,
}) => {
  const { mei, ada, path } = await createDirectChat();
  // While other events are in flight, the emulator can drop the creation of a watched document.
  const adaSettings = adminFirestore.doc(`memberSettings/${ada.id}`);
  await adaSettings.set({ isReadReceiptEnabled: true });
  const [meiPage, adaPage] = await Promise.all([openApp(mei, { path }), openApp(ada, { path })]);
  await expect(adaPage.getByText('No messages yet')).toBeVisible();

  await expect(async () => {
    await getComposer(meiPage).press('H');
    await expect(adaPage.getByText('typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await sendMessage(meiPage, 'Is Thursday open? See example.org/club, not ftp://example.org');
  await expect(getMessage(adaPage, 'Is Thursday open?').getByRole('link')).toHaveText([
    'example.org/club',
  ]);
  await expect(adaPage.getByText('typing…')).toBeHidden();
  await expect(getStatus(meiPage, 'Is Thursday open?', 'Seen')).toBeVisible();

  await chooseMessageAction(adaPage, 'Is Thursday open?', 'Copy');
  // The toast slides over the message, where it would receive the next long press.
  await expect(adaPage.getByText('Copied')).toBeVisible();
  await expect(adaPage.getByText('Copied')).toBeHidden();
  await expect
    .poll(() => adaPage.evaluate(() => navigator.clipboard.readText()))
    .toContain('Is Thursday open?');
  await chooseMessageAction(adaPage, 'Is Thursday open?', 'React with 👍');
  await expect(getButton(adaPage, '👍, 1 reaction, yours')).toBeVisible();
  await expect(getButton(meiPage, '👍, 1 reaction')).toBeVisible();

  await chooseMessageAction(adaPage, 'Is Thursday open?', 'Reply');
  await expect(adaPage.getByText('Replying to Mei Sample')).toBeVisible();
  await expect(getComposer(adaPage)).toBeFocused();
  await chooseMessageAction(meiPage, 'Is Thursday open?', 'Edit');
  await sendMessage(adaPage, 'Of course');
  await getComposer(meiPage).fill('Is Friday open?');
  await getButton(meiPage, 'Save').click();
  await expect(getMessage(adaPage, 'edited')).toContainText('Is Friday open?');
  await expect(getMessage(adaPage, 'Of course')).toContainText('Is Friday open?');

  await chooseMessageAction(meiPage, 'edited', 'Delete', 'Delete');
  await expect(getMessage(adaPage, 'Message deleted')).toHaveCount(2);
  await expect(getMessage(adaPage, 'Is Friday open?')).toHaveCount(0);

  await test.step('with receipts off, neither side sees them', async () => {
    await expect(getStatus(adaPage, 'Of course', 'Seen')).toBeVisible();
    await adaSettings.set({ isReadReceiptEnabled: false });
    await expect(getStatus(adaPage, 'Of course', 'Sent')).toBeVisible();
    await attachFiles(meiPage, 'Choose photos', [await createPhotoFile('lake')]);
    await sendMessage(meiPage, 'The lake today');
    await expectImageLoaded(getMessage(adaPage, 'The lake today').getByRole('button'));
    await chooseMessageAction(adaPage, 'The lake today', 'React with ❤️');
    await expect(getButton(meiPage, '❤️, 1 reaction')).toBeVisible();
    await expect(getStatus(meiPage, 'The lake today', 'Sent')).toBeVisible();
  });
});

test('the composer keeps its draft through an edit, a restart and rotation, and renders no row', async ({
  openApp,
}) => {
  const { mei, channelId, path } = await createDirectChat();
  await writeHistory(channelId, mei.id, 20);
  const page = await openApp(mei, { path });
  const composer = getComposer(page);
  await expect(getMessage(page, 'Note 20.')).toBeInViewport();

  await test.step('typing re-renders no message row', async () => {
    // React gives an element a new props object whenever its component renders.
    const countRenderedElements = await page.evaluateHandle(() => {
      const getProps = (element: Element) =>
        Object.entries(element).find(([key]) => key.startsWith('__reactProps'))?.[1] as unknown;
      const elements = [...document.querySelectorAll('article, article *, textarea')];
      const initialProps = elements.map(getProps);
      return (selector: string) =>
        elements.filter(
          (element, index) =>
            element.closest(selector) && getProps(element) !== initialProps[index],
        ).length;
    });
    await composer.pressSequentially('agenda');
    expect(
      await countRenderedElements.evaluate((count) => [count('article'), count('textarea')]),
    ).toEqual([0, 1]);
  });

  await test.step('"agenda" returns after an edit and after a restart', async () => {
    await chooseMessageAction(page, 'Note 18.', 'Edit');
    await expect(composer).toHaveValue('Note 18.');
    await composer.fill('Note 18, revised');
    await chooseMessageAction(page, 'Note 19.', 'Reply', 'Cancel');
    await expect(composer).toHaveValue('Note 18, revised');
    await getButton(page, 'Save').click();
    await expect(composer).toHaveValue('agenda');
    await page.goto(path);
    // Leaving as early as possible must not overwrite the draft with an empty one.
    await getButton(page, 'Back').click();
    await page.goto(path);
    await expect(composer).toHaveValue('agenda');
  });

  await test.step('the counter counts code points', async () => {
    await composer.fill('😀'.repeat(2001));
    await expect(page.getByText('2,001 / 2,000')).toBeVisible();
    await expect(getButton(page, 'Send')).toBeDisabled();
    await composer.fill('😀'.repeat(2000));
    await expect(getButton(page, 'Send')).toBeEnabled();
  });

  await test.step('five lines survive rotation, with Send and the newest message visible', async () => {
    const text = 'One\nTwo\nThree\nFour\nFive';
    await composer.fill(text);
    for (const viewport of [VIEWPORTS.landscape, VIEWPORTS.portrait]) {
      await page.setViewportSize(viewport);
      await expect(getButton(page, 'Back')).toBeVisible({
        visible: viewport === VIEWPORTS.portrait,
      });
      await expect(page.getByRole('heading', { name: 'Ada Sample' })).toBeVisible();
      await expect(composer).toHaveValue(text);
      await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
      await expect(getMessage(page, 'Note 20.')).toBeInViewport({ ratio: 1 });
    }
  });
});
