import { createTypingSignal } from '../../../src/screens/chats/ConversationScreen/presence/createTypingSignal';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reports one state every 100 ms, and returns the signals that were sent. */
function listSignals(states: (boolean | 'send')[]) {
  const signals: boolean[] = [];
  const { reportTyping, reportSend } = createTypingSignal((isTyping) => signals.push(isTyping));
  for (const state of states) {
    if (state === 'send') reportSend();
    reportTyping(state === true);
    jest.advanceTimersByTime(100);
  }
  jest.runAllTimers();
  return signals;
}

test('200 keystrokes in 20 seconds send three signals, and clearing the text one more', () => {
  expect(listSignals([...Array<boolean>(200).fill(true), false])).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('typing on right after clearing the text needs no further signal', () => {
  expect(listSignals([true, false, true])).toEqual([true]);
});

test('a send needs no stop signal, and the next keystroke signals at once', () => {
  expect(listSignals([true, 'send', true, 'send'])).toEqual([true, true]);
});

test('a message without typing sends no signal', () => {
  expect(listSignals([false])).toEqual([]);
});
