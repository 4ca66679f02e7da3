import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text, type View } from 'react-native';
import { Button } from '../../../src/components/common/Button';
import type { MenuOptions } from '../../../src/context/DialogContext';
import { useDialogs } from '../../../src/hooks/useDialogs';
import { pressDialogButton } from '../../support/pressDialogButton';
import { renderWithProviders } from '../../support/renderWithProviders';

const WINDOW_PADDING = 8;
const target = { measure: (onMeasure) => onMeasure(0, 0, 200, 40, 12, 300) } as View;

function Menu({ options }: { options: Partial<MenuOptions> }) {
  const { showMenu } = useDialogs();
  useEffect(() => showMenu({ target, actions: [], ...options }), [showMenu, options]);
  return null;
}

it('draws the preview at the position of its target, with a haptic', () => {
  const haptics = { play: jest.fn() };
  renderWithProviders(<Menu options={{ preview: <Text>Hello</Text> }} />, {
    services: { haptics },
  });
  expect(screen.getByTestId('menu-offset')).toHaveStyle({ height: 300 - WINDOW_PADDING });
  expect(haptics.play.mock.calls).toEqual([['longPress']]);
});

it('opens below its target without a preview', () => {
  renderWithProviders(<Menu options={{}} />);
  expect(screen.getByTestId('menu-offset')).toHaveStyle({ height: 340 - WINDOW_PADDING });
});

it('runs the selected action after closing, and disables online actions offline', async () => {
  const onCopy = jest.fn();
  const actions = [
    { label: 'Copy', onPress: onCopy },
    { label: 'Edit', requiresConnection: true, onPress: jest.fn() },
  ];
  renderWithProviders(<Menu options={{ actions }} />, { isOnline: false });
  expect(screen.getByRole('button', { name: /Edit/ })).toBeDisabled();
  await pressDialogButton('Copy');
  expect(onCopy).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Copy')).toBeNull();
});

it('closes from a control in its header', () => {
  renderWithProviders(
    <Menu options={{ header: (close) => <Button label="Like" onPress={close} /> }} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Like' }));
  expect(screen.queryByText('Like')).toBeNull();
});
