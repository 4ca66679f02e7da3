import { createNameSchema, lightColors } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Linking } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { AppErrorBoundary } from '../../../src/components/common/AppErrorBoundary';
import { AppText } from '../../../src/components/common/AppText';
import { AsyncContent } from '../../../src/components/common/AsyncContent';
import { Button } from '../../../src/components/common/Button';
import { ComposerBar } from '../../../src/components/common/ComposerBar';
import { FormScrollView } from '../../../src/components/common/FormScrollView';
import { FormTextField } from '../../../src/components/common/FormTextField';
import { LinkedText } from '../../../src/components/common/LinkedText';
import { SwitchRow } from '../../../src/components/common/SwitchRow';
import { useDialogs } from '../../../src/hooks/useDialogs';
import { completeDialogDismissal } from '../../support/completeDialogDismissal';
import { renderWithProviders } from '../../support/renderWithProviders';

const getButton = (name: string) => screen.getByRole('button', { name });

test('a button that needs the server is disabled offline and shows the reason', () => {
  renderWithProviders(<Button label="Join" requiresConnection onPress={jest.fn()} />, {
    isOnline: false,
  });
  expect(getButton('Join')).toBeDisabled();
  expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
  expect(getButton('Join')).toHaveTextContent('Join', { exact: true });
});

test('a press on the label of a switch row toggles it unless it is disabled', () => {
  const onValueChange = jest.fn();
  const rowProps = { label: 'News', value: true, onValueChange };
  renderWithProviders(<SwitchRow {...rowProps} />);
  fireEvent.press(screen.getByText('News'));
  screen.rerender(<SwitchRow {...rowProps} disabled />);
  fireEvent.press(screen.getByText('News'));
  expect(onValueChange.mock.calls).toEqual([[false]]);
});

test("a form's scroll view extends below the screen by the keyboard inset", () => {
  const getKeyboardOffset = jest.mocked(useReanimatedKeyboardAnimation)().height.get;
  jest.mocked(getKeyboardOffset).mockReturnValue(-300);
  renderWithProviders(<FormScrollView>{null}</FormScrollView>);
  expect(screen.getByTestId('form-scroll-frame')).toHaveStyle({ marginBottom: -300 });
});

test('the counter accepts 2,000 emoji and rejects 2,001', () => {
  const createBar = (count: number) => (
    <ComposerBar label="Message" value={'😀'.repeat(count)} canSend onSend={jest.fn()} />
  );
  renderWithProviders(createBar(2000));
  expect(screen.getByText('2,000 / 2,000')).toHaveStyle({ color: lightColors.textSecondary });
  expect(getButton('Send')).toBeEnabled();

  screen.rerender(createBar(2001));
  expect(screen.getByText('2,001 / 2,000')).toHaveStyle({ color: lightColors.danger });
  expect(getButton('Send')).toBeDisabled();
});

test('a form field names its limit and keeps the over-long text', async () => {
  function NameForm() {
    const { control } = useForm({
      mode: 'onChange',
      resolver: zodResolver(z.object({ name: createNameSchema(5) })),
    });
    return <FormTextField control={control} name="name" label="Name" maxLength={5} />;
  }
  renderWithProviders(<NameForm />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Adelaide');
  expect(await screen.findByText('Use at most 5 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Adelaide')).toBeOnTheScreen();
});

test('only web addresses become links, and the text is unchanged', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const text = 'See example.org/a?b=1,\nftp://example.org, file:///a.txt or ada@example.org. <b>';
  renderWithProviders(<LinkedText text={text} />);
  expect(screen.getByText(text)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link'));
  expect(openURL.mock.calls).toEqual([['https://example.org/a?b=1']]);
});

test('AsyncContent shows each state of a result', () => {
  const retry = jest.fn();
  const createContent = (result: {
    value?: string[];
    isLoading?: boolean;
    isStale?: boolean;
    error?: unknown;
  }) => (
    <AsyncContent
      result={{ value: undefined, isLoading: false, retry, ...result }}
      empty={<AppText>Nothing yet</AppText>}
    >
      {(names) => <AppText>{names.join()}</AppText>}
    </AsyncContent>
  );
  renderWithProviders(createContent({ isLoading: true }));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  screen.rerender(createContent({ value: [] }));
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  screen.rerender(createContent({ value: ['Ada'], isStale: true }));
  expect(screen.getByLabelText('Updating')).toBeOnTheScreen();

  screen.rerender(createContent({ value: ['Ada'], error: { code: 'timeout' } }));
  expect(screen.getByText('Ada')).toBeOnTheScreen();
  fireEvent.press(getButton('Retry'));
  expect(retry).toHaveBeenCalledTimes(1);

  screen.rerender(createContent({ error: { code: 'timeout' } }));
  expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
  fireEvent.press(getButton('Retry'));
  expect(retry).toHaveBeenCalledTimes(2);
});

test('a confirmation can follow an action sheet', async () => {
  const onResult = jest.fn();
  function Menu() {
    const { confirm, showActionSheet } = useDialogs();
    const confirmLeaving = async () =>
      onResult(await confirm({ title: 'Leave Book Circle?', confirmLabel: 'Yes, leave' }));
    return (
      <Button
        label="Open"
        onPress={() => showActionSheet({ actions: [{ label: 'Leave', onPress: confirmLeaving }] })}
      />
    );
  }
  renderWithProviders(<Menu />);

  fireEvent.press(getButton('Open'));
  fireEvent.press(getButton('Leave'));
  await completeDialogDismissal();
  fireEvent.press(getButton('Yes, leave'));
  await completeDialogDismissal();
  await waitFor(() => expect(onResult.mock.calls).toEqual([[true]]));
});

test('the error boundary offers Retry after a render error', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('render failed');
    return <AppText>Recovered</AppText>;
  }
  renderWithProviders(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );
  shouldThrow = false;
  fireEvent.press(getButton('Retry'));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
