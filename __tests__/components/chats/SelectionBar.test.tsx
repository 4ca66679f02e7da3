import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { DialogContext, type Dialogs } from '../../../src/context/DialogContext';
import { SelectionBar } from '../../../src/screens/chats/ConversationScreen/selection/SelectionBar';
import { buildAccount } from '../../builders/account';
import { buildMessage } from '../../builders/message';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('@react-navigation/native', () => ({
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));

test('the end of a selection closes its open delete confirmation', () => {
  const account = buildAccount();
  const confirm = jest.fn<Promise<boolean>, Parameters<Dialogs['confirm']>>(
    () => new Promise(noop),
  );
  const permissions = { canWrite: true, canModerate: false, canPin: true, canForward: true };
  const { unmount } = renderWithProviders(
    <DialogContext value={{ confirm, showActionSheet: noop, showMenu: noop }}>
      <SelectionBar
        messages={[buildMessage({ senderId: account.id })]}
        viewer={{ memberId: account.id, ...permissions }}
        onForward={noop}
        onClose={noop}
      />
    </DialogContext>,
    { account },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  const signal = confirm.mock.lastCall?.[0].signal;
  expect(signal?.aborted).toBe(false);

  unmount();
  expect(signal?.aborted).toBe(true);
});
