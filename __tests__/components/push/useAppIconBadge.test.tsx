import { useAppIconBadge } from '../../../src/hooks/push/useAppIconBadge';
import { createTestPushService } from '../../builders/pushService';
import { renderWithProviders } from '../../support/renderWithProviders';

function AppIconBadge({ count }: { count: number }) {
  useAppIconBadge(count);
  return null;
}

test('the app icon follows the count, and keeps it when the app closes', () => {
  const push = createTestPushService();
  const setBadgeCount = jest.spyOn(push, 'setBadgeCount');
  const { rerender, unmount } = renderWithProviders(<AppIconBadge count={2} />, {
    services: { push },
  });

  rerender(<AppIconBadge count={1} />);
  unmount();

  expect(setBadgeCount.mock.calls).toEqual([[2], [1]]);
});
