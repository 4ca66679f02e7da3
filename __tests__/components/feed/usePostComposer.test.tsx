import { HOUR_MS } from '@clubroom/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Button } from '../../../src/components/common/Button';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { usePostComposer } from '../../../src/screens/feed/PostComposerScreen/usePostComposer';
import { buildAccount } from '../../builders/account';
import { renderWithProviders } from '../../support/renderWithProviders';

const mockSaveNews = jest.fn();

jest.mock('@react-navigation/native', () => ({
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));
jest.mock('../../../src/api/news.api', () => ({
  newsApi: { useSaveScheduledNewsMutation: () => [mockSaveNews] },
}));
jest.mock('../../../src/hooks/useSubscription', () => ({ useSubscription: () => ({}) }));
jest.mock('../../../src/utils/toast', () => ({ showErrorToast: jest.fn() }));

function Composer() {
  return <Button label="Schedule" onPress={usePostComposer(null, null).sendDraft} />;
}

test('a reopened composer repeats the `idempotencyKey` of a draft whose response was dropped', async () => {
  mockSaveNews.mockReturnValue({ unwrap: () => Promise.reject(new Error('response dropped')) });
  const { store, rerender } = renderWithProviders(<Composer />, {
    account: buildAccount({ isOrganizationAdmin: true }),
    services: { generateId: () => randomUUID() },
  });
  const changes = {
    isNews: true,
    headline: 'Party',
    text: 'Text',
    publishAt: Date.now() + HOUR_MS,
  };
  act(() => {
    store.dispatch(draftChanged({ key: 'post/feed', changes }));
  });

  await userEvent.press(screen.getByRole('button', { name: 'Schedule' }));
  rerender(<Composer key="reopened" />);
  await userEvent.press(screen.getByRole('button', { name: 'Schedule' }));

  expect(mockSaveNews).toHaveBeenCalledTimes(2);
  expect(mockSaveNews.mock.calls[1]).toEqual(mockSaveNews.mock.calls[0]);
});
