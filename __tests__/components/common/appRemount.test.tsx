import { act, render } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { App } from '../../../App';
import { openRouteTarget } from '../../../src/navigations/openRoute';
import { signInLinkOpened } from '../../../src/reducers/signIn.reducer';
import type { AppServices } from '../../../src/services/AppServices';
import { createAppStore } from '../../../src/store/createAppStore';

jest.mock('expo-linking', () => ({ createURL: () => 'clubroom:///' }));
jest.mock('../../../src/Index', () => ({ Index: () => null }));
jest.mock('../../../src/theme/useAppFonts', () => ({ useAppFonts: () => false }));
jest.mock('../../../src/store/createAppStore', () => ({
  createAppStore: jest.fn(() => ({
    dispatch: mockDispatch,
    getState: () => ({ publicSettings: {} }),
    subscribe: () => () => undefined,
  })),
}));
jest.mock('../../../src/navigations/openRoute', () => ({ openRouteTarget: jest.fn() }));
jest.mock('../../../src/navigations/routes', () => ({
  routeDefinitions: { PostDetail: { link: { path: 'posts/:postId', tab: 'FeedTab' } } },
}));

const mockDispatch = jest.fn();
const services = { config: { linkBaseUrl: 'https://club.example.org' } } as AppServices;
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android mounts the root component once per activity, in the same JavaScript runtime. */
async function createActivity(launchUrl: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const activity = render(<App services={services} />);
  await act(async () => undefined);
  return activity;
}

const listOpenedParams = () =>
  jest.mocked(openRouteTarget).mock.calls.map(([{ params }]) => params);

beforeEach(() => jest.mocked(openRouteTarget).mockClear());

it('keeps one store when the activity is recreated', async () => {
  (await createActivity(null)).unmount();
  await createActivity(null);
  expect(createAppStore).toHaveBeenCalledTimes(1);
});

it('opens a launch link once, however often the activity is recreated', async () => {
  (await createActivity('clubroom://posts/a')).unmount();
  (await createActivity('clubroom://posts/a')).unmount();
  await createActivity('clubroom://posts/b');
  expect(listOpenedParams()).toEqual([{ postId: 'a' }, { postId: 'b' }]);
});

it('opens the same launch link again after Android’s back button closed the app', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const activity = await createActivity('clubroom://posts/c');
  expect(addBackListener.mock.lastCall?.[1]()).toBe(false);
  activity.unmount();
  await createActivity('clubroom://posts/c');
  expect(listOpenedParams()).toEqual([{ postId: 'c' }, { postId: 'c' }]);
  platform.restore();
});

it.each(['https://club.example.org/sign-in/0a1b?tracking=1', 'clubroom://sign-in/0a1b'])(
  'passes the secret of the launch link %s to the store',
  async (launchUrl) => {
    mockDispatch.mockClear();
    await createActivity(launchUrl);
    expect(mockDispatch.mock.calls).toEqual([[signInLinkOpened('0a1b')]]);
  },
);
