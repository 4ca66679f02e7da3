import { DomainError, MINUTE_MS, RateLimitError, SECOND_MS } from '@clubroom/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { signInLinkOpened } from '../../../src/reducers/signIn.reducer';
import { SignInScreen } from '../../../src/screens/auth/SignInScreen/SignInScreen';
import { invokeCallable } from '../../../src/services/firebase/invokeCallable';
import { buildServices, createMemoryStorage } from '../../builders/services';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('firebase/auth', () => ({ signInWithCustomToken: jest.fn() }));
jest.mock('../../../src/services/firebase/invokeCallable', () => ({ invokeCallable: jest.fn() }));

const callable = jest.mocked(invokeCallable);
const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs + 50));
const listInputs = (name: string) =>
  callable.mock.calls.filter((call) => call[1] === name).map((call) => call[2]);

async function launchApp(storage = createMemoryStorage()) {
  const services = buildServices({ storage, firebase: {} as never });
  const app = renderWithProviders(<SignInScreen />, { services });
  await advanceTime();
  return { ...app, storage };
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function requestCode(storage?: ReturnType<typeof createMemoryStorage>) {
  const app = await launchApp(storage);
  await enterText('E-mail', 'Ada@Bücher.example');
  await pressButton('Send code');
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(signInWithCustomToken).mockReset();
  callable.mockReset().mockResolvedValue({ hasCode: true, token: 'token', email: 'a@example.org' });
});

test('a relaunch returns to the code step, until the code has expired', async () => {
  const { storage, unmount } = await requestCode();
  unmount();
  const relaunchedApp = await launchApp(storage);
  expect(screen.getByText(/If ada@bücher.example is on the member list/)).toBeOnTheScreen();

  relaunchedApp.unmount();
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await launchApp(storage);
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  expect(storage.entries.size).toBe(0);
});

test('a complete code submits itself, and the sign-in leaves no address on the device', async () => {
  const { storage } = await requestCode();
  await enterText('Code', '1234 567');
  expect(listInputs('verifySignInCode')).toEqual([]);
  await enterText('Code', '1234 5678');
  expect(listInputs('verifySignInCode')).toMatchObject([{ code: '12345678' }]);
  expect(signInWithCustomToken).toHaveBeenCalledTimes(1);
  expect(storage.entries.size).toBe(0);
});

test('a hanging request fails after 20 s, and its retry repeats the idempotencyKey', async () => {
  callable.mockReturnValueOnce(new Promise(() => undefined));
  const { storage } = await requestCode();
  await advanceTime(20 * SECOND_MS);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(storage.entries.size).toBe(0);
  await pressButton('Retry');

  jest.mocked(signInWithCustomToken).mockReturnValueOnce(new Promise(() => undefined));
  await enterText('Code', '12345678');
  await advanceTime(20 * SECOND_MS);
  await pressButton('Retry');
  const [firstInput, secondInput] = listInputs('verifySignInCode');
  expect(firstInput).toMatchObject({ idempotencyKey: expect.any(String) });
  expect(secondInput).toEqual(firstInput);
});

test('a full device still reaches the code step', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await requestCode(Object.assign(createMemoryStorage(), { isFull: true }));
  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

test('a limit states the time to wait and points to the link, which then replaces the code', async () => {
  callable.mockRejectedValueOnce(new RateLimitError(7 * MINUTE_MS));
  await requestCode();
  expect(screen.getByText(/Try again in 7 minutes/)).toBeOnTheScreen();
  expect(screen.getByText(/Its link still signs you in/)).toBeOnTheScreen();

  callable.mockResolvedValueOnce({ hasCode: false });
  await pressButton('Retry');
  expect(screen.getByText(/a link instead of a code/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});

test('a link is redeemed only after the confirmation, and may expire before it', async () => {
  const { store } = await launchApp();
  act(() => void store.dispatch(signInLinkOpened('secret')));
  await advanceTime();
  expect(screen.getByText('This link signs you in as a@example.org.')).toBeOnTheScreen();
  expect(listInputs('verifySignInLink')).toEqual([]);

  callable.mockRejectedValueOnce(new DomainError('link_expired'));
  await pressButton('Sign in');
  await pressButton('Back to sign-in');
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});
