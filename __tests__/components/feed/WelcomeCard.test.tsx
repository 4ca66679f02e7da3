import { fireEvent, screen } from '@testing-library/react-native';
import { useAppNavigation } from '../../../src/hooks/useAppNavigation';
import { WelcomeCard } from '../../../src/screens/feed/FeedScreen/WelcomeCard';
import { buildAccount } from '../../builders/account';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useAppNavigation');

test('leads an organization admin to the setup checklist instead of the groups', async () => {
  const navigate = jest.fn();
  jest.mocked(useAppNavigation).mockReturnValue({ navigate } as never);
  renderWithProviders(<WelcomeCard />, { account: buildAccount({ isOrganizationAdmin: true }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Set up your organization' }));

  expect(navigate).toHaveBeenCalledWith('ProfileTab', { screen: 'Administration', initial: false });
  expect(screen.queryByText('Discover groups')).toBeNull();
});
