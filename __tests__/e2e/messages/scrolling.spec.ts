import { DAY_MS, MINUTE_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { writeChatHistory } from '../../../dev/seed/writeChatHistory';
import { buildMessage } from '../../builders/message';
import { expect, test } from '../../support/browser';
import { createDirectChat, getMessage, writeReadCursor } from './conversationHelpers';

const MESSAGE_COUNT = 250;
/** Its length does not divide the page size, so each page boundary lies between other kinds. */
const KIND_PATTERN = 'ssslpsssssppLssssslsspssssssssLLpssss';
const SENTENCE_COUNTS: Record<string, number> = { l: 8, L: 25 };

/**
 * Runs in the page. Scrolls `list` up by `stepSize` per frame until "Note 1." is at its top, and
 * returns each frame in which the topmost message is not where the previous step moved it.
 */
async function recordShifts(list: Element, stepSize: number) {
  const listRect = list.getBoundingClientRect();
  const shifts: { note: string; distance: number | 'unmounted' }[] = [];
  let expected: { note: string; top: number } | undefined;
  while (expected?.note !== 'Note 1.' || list.scrollTop > 0) {
    await new Promise(requestAnimationFrame);
    // Input from a user never arrives between a scroll event and the render that it schedules.
    await scheduler.postTask(() => undefined, { priority: 'background' });
    const messages = [...list.querySelectorAll('[role=article]')].map((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return { note: /Note \d+\./.exec(element.textContent)?.[0] ?? '', top, bottom };
    });
    if (expected) {
      const { note, top } = expected;
      const distance = (messages.find((message) => message.note === note)?.top ?? NaN) - top;
      if (!(Math.abs(distance) <= 1)) shifts.push({ note, distance: distance || 'unmounted' });
    }
    const [topmost] = messages
      .filter(({ top, bottom }) => bottom > listRect.top && top + stepSize < listRect.bottom)
      .sort((left, right) => left.top - right.top);
    const distance = Math.min(stepSize, list.scrollTop);
    list.scrollTop -= distance;
    expected = topmost && { note: topmost.note, top: topmost.top + distance };
  }
  return shifts;
}

test('fast upward scrolling through photos and long texts does not shift the content', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const photos = await storeSampleAttachments(ada.id, ['lake']);
  const messages = range(1, MESSAGE_COUNT + 1).map((noteNumber) => {
    const kind = KIND_PATTERN[noteNumber % KIND_PATTERN.length];
    const sentences = ' We meet at the boathouse on Sunday.'.repeat(SENTENCE_COUNTS[kind] ?? 0);
    return buildMessage({
      channelId,
      senderId: ada.id,
      text: `Note ${noteNumber}.${sentences}`,
      attachments: kind === 'p' ? photos : [],
      createdAt: Date.now() - DAY_MS + noteNumber * MINUTE_MS,
    });
  });
  await writeChatHistory(messages);
  await writeReadCursor(mei.id, messages[MESSAGE_COUNT - 1]);
  const page = await openApp(mei, { path });
  await expect(getMessage(page, `Note ${MESSAGE_COUNT}.`)).toBeInViewport();
  // Rows above the viewport are drawn once the list has finished opening.
  await expect(getMessage(page, 'Note 236.')).toBeAttached();

  const list = page.getByRole('region', { name: 'Messages' });
  expect(await list.evaluate(recordShifts, 200)).toEqual([]);
});
