import {
  CommonActions,
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform, TextInput } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { Screen } from '../../../src/components/common/Screen';
import { useDiscardPrompt } from '../../../src/hooks/useDiscardPrompt';
import { parseDeepLink } from '../../../src/navigations/parseDeepLink';
import type { RouteLayout } from '../../../src/navigations/RouteLayout';
import { SplitStack } from '../../../src/navigations/splitStack/SplitStack';
import { completeDialogDismissal } from '../../support/completeDialogDismissal';
import { renderWithProviders } from '../../support/renderWithProviders';

// The tab navigator sets a timer that would fire outside `act`.
jest.useFakeTimers();

const LAYOUTS: Record<string, RouteLayout> = {
  Root: { pane: 'list' },
  Search: { pane: 'list' },
  Detail: { pane: 'detail', link: { path: 'posts/:id', tab: 'FeedTab' } },
  Form: { pane: 'detail' },
  Viewer: { pane: 'full' },
};
const DISMISS_EVENT = { nativeEvent: { dismissCount: 1 } };
const Tabs = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef<ParamListBase>();

function getTitle({ name, params }: { name: string; params?: object }) {
  return [name, ...Object.values(params ?? {})].join(' ');
}

function TestScreen({ route }: { route: { name: string; params?: object } }) {
  useDiscardPrompt(route.name === 'Form');
  return (
    <Screen title={getTitle(route)}>
      <TextInput aria-label={`${getTitle(route)} input`} />
    </Screen>
  );
}

function TestStack() {
  return (
    <SplitStack.Navigator initialRouteName="Root" getRouteLayout={(name) => LAYOUTS[name]!}>
      {Object.keys(LAYOUTS).map((name) => (
        <SplitStack.Screen key={name} name={name} component={TestScreen} />
      ))}
    </SplitStack.Navigator>
  );
}

const setWindowSize = (width: number, height: number) =>
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
const getRoutes = () => navigationRef.getRootState()!.routes[0]!.state!.routes;
const getRouteKey = (title: string) => getRoutes().find((route) => getTitle(route) === title)!.key;
const getVisibleTitles = () =>
  screen.getAllByRole('heading').map((heading) => heading.props.children);

/** Returns the props of a route's native screen in each pane that holds it, list pane first. */
const getNativeScreenProps = (title: string) =>
  screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(({ props }) => props)
    .filter(({ screenId }) => screenId === getRouteKey(title));

function navigateFrom(sourceTitle: string, name: string, id?: string) {
  const action = CommonActions.navigate(name, id ? { id } : undefined);
  act(() => navigationRef.dispatch({ ...action, source: getRouteKey(sourceTitle) }));
}

describe('SplitStack', () => {
  beforeEach(async () => {
    setWindowSize(844, 390);
    renderWithProviders(
      <NavigationContainer ref={navigationRef}>
        <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="Tab" component={TestStack} />
        </Tabs.Navigator>
      </NavigationContainer>,
    );
    await screen.findByRole('heading', { name: 'Root' });
  });

  test('rotation keeps the mounted detail, and hides the covered list', () => {
    navigateFrom('Root', 'Detail', 'a');
    const input = screen.getByLabelText('Detail a input');
    expect(getVisibleTitles()).toEqual(['Root', 'Detail a']);
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

    setWindowSize(390, 844);
    expect(getVisibleTitles()).toEqual(['Detail a']);
    expect(screen.getByLabelText('Detail a input') === input).toBe(true);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(getVisibleTitles()).toEqual(['Root']);
  });

  test('a preloaded route is inactive in the detail pane, and opens without mounting again', () => {
    navigateFrom('Root', 'Detail', 'a');
    act(() =>
      navigationRef.dispatch({
        ...CommonActions.preload('Detail', { id: 'b' }),
        source: getRouteKey('Root'),
      }),
    );
    const input = screen.getByLabelText('Detail b input', { includeHiddenElements: true });
    const listInactiveScreens = () =>
      screen.UNSAFE_getAllByType(ScreenStackItem).filter(({ props }) => props.activityState === 0);
    expect(getVisibleTitles()).toEqual(['Root', 'Detail a']);
    expect(listInactiveScreens()).toHaveLength(1);

    navigateFrom('Root', 'Detail', 'b');
    expect(getVisibleTitles()).toEqual(['Root', 'Detail b']);
    expect(screen.getByLabelText('Detail b input') === input).toBe(true);
    expect(listInactiveScreens()).toHaveLength(0);
  });

  test('opening a route with other parameters discards the preloaded one', () => {
    act(() =>
      navigationRef.dispatch({
        ...CommonActions.preload('Detail', { id: 'a' }),
        source: getRouteKey('Root'),
      }),
    );
    const input = screen.getByLabelText('Detail a input', { includeHiddenElements: true });

    navigateFrom('Root', 'Detail', 'b');
    expect(screen.getByLabelText('Detail b input') === input).toBe(false);
    expect(screen.queryByLabelText('Detail a input', { includeHiddenElements: true })).toBeNull();
  });

  test('a detail pushes, an open route is reused, and the list replaces its details', () => {
    navigateFrom('Root', 'Detail', 'a');
    const firstKey = getRouteKey('Detail a');
    navigateFrom('Detail a', 'Detail', 'b');
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Detail a', 'Detail b']);
    navigateFrom('Detail b', 'Detail', 'a');
    expect(getRoutes().at(-1)!.key).toBe(firstKey);
    navigateFrom('Root', 'Detail', 'c');
    navigateFrom('Root', 'Viewer');
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Detail c', 'Viewer']);
    expect(getVisibleTitles()).toEqual(['Viewer']);
  });

  test('Back in a pushed list closes its detail and restores the earlier one', () => {
    navigateFrom('Root', 'Detail', 'a');
    navigateFrom('Detail a', 'Search');
    navigateFrom('Search', 'Detail', 'b');
    expect(getVisibleTitles()).toEqual(['Search', 'Detail b']);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(getVisibleTitles()).toEqual(['Root', 'Detail a']);
  });

  test('the system back action closes one screen, and a closed screen closes none', () => {
    navigateFrom('Root', 'Search');
    navigateFrom('Search', 'Detail', 'a');
    const closedKey = getRouteKey('Detail a');
    act(() => navigationRef.goBack());
    act(() => navigationRef.dispatch({ ...CommonActions.goBack(), source: closedKey }));
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Search']);
  });

  test('a covered screen replaces and closes itself, and a closed screen replaces none', () => {
    navigateFrom('Root', 'Detail', 'a');
    navigateFrom('Detail a', 'Viewer');
    const source = getRouteKey('Detail a');
    for (const id of ['b', 'c']) {
      act(() => navigationRef.dispatch({ ...StackActions.replace('Detail', { id }), source }));
      expect(getRoutes().map(getTitle)).toEqual(['Root', 'Detail b', 'Viewer']);
    }
    act(() =>
      navigationRef.dispatch({ ...CommonActions.goBack(), source: getRouteKey('Detail b') }),
    );
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Viewer']);
  });

  test('a closed screen does not return the member to the root', () => {
    navigateFrom('Root', 'Detail', 'a');
    const source = getRouteKey('Detail a');
    navigateFrom('Root', 'Detail', 'b');
    act(() => navigationRef.dispatch({ ...StackActions.popToTop(), source }));
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Detail b']);
  });

  test('a back swipe closes a list once, although both panes report its dismissal', () => {
    setWindowSize(390, 844);
    navigateFrom('Root', 'Search', 'a');
    navigateFrom('Search a', 'Search', 'b');
    const nativeScreens = getNativeScreenProps('Search b');
    // Android's back gesture belongs to the system.
    expect(nativeScreens).toMatchObject([
      { gestureEnabled: Platform.OS === 'ios' },
      { gestureEnabled: false },
    ]);
    for (const { onDismissed } of nativeScreens) act(() => onDismissed(DISMISS_EVENT));
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Search a']);
  });

  test('a list has no back swipe beside a detail, or above one in portrait', () => {
    navigateFrom('Root', 'Search', 'a');
    navigateFrom('Search a', 'Detail');
    expect(getNativeScreenProps('Search a')[0]).toMatchObject({ gestureEnabled: false });
    setWindowSize(390, 844);
    navigateFrom('Detail', 'Search', 'b');
    expect(getNativeScreenProps('Search b')[0]).toMatchObject({
      gestureEnabled: false,
      stackAnimation: 'none',
    });
  });

  test('a back swipe needs confirmation before it closes a changed form', () => {
    navigateFrom('Root', 'Form');
    const [nativeScreen] = getNativeScreenProps('Form');
    expect(nativeScreen!.preventNativeDismiss).toBe(true);
    act(() => nativeScreen!.onNativeDismissCancelled(DISMISS_EVENT));
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Form']);
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('a link to a route beneath a changed form keeps that form', () => {
    navigateFrom('Root', 'Detail', 'a');
    navigateFrom('Detail a', 'Form');
    act(() =>
      navigationRef.navigate('Tab', { screen: 'Detail', params: { id: 'a' }, initial: false }),
    );
    expect(getRoutes().map(getTitle)).toEqual(['Root', 'Detail a', 'Form', 'Detail a']);
  });

  test('a link to the root closes the screens above it, and later ones stay open', () => {
    navigateFrom('Root', 'Detail', 'a');
    act(() => navigationRef.navigate('Tab', { screen: 'Root', params: { id: 'b' } }));
    expect(getRoutes().map(getTitle)).toEqual(['Root b']);
    navigateFrom('Root b', 'Detail', 'c');
    expect(getRoutes().map(getTitle)).toEqual(['Root b', 'Detail c']);
  });

  test.each([
    ['Keep editing', ['Root', 'Form']],
    ['Discard', ['Root']],
  ])(
    'a link to the root asks before it closes a changed form: %s',
    async (name, expectedTitles) => {
      navigateFrom('Root', 'Form');
      act(() => navigationRef.navigate('Tab', { screen: 'Root', initial: false }));
      fireEvent.press(screen.getByRole('button', { name }));
      await completeDialogDismissal();
      expect(getRoutes().map(getTitle)).toEqual(expectedTitles);
    },
  );
});

describe('parseDeepLink', () => {
  const parseUrl = (url: string) =>
    parseDeepLink(url, ['clubroom://', 'https://app.example.org/'], LAYOUTS);

  test.each([
    'clubroom://posts/a-1',
    'clubroom:///posts/a-1',
    'https://app.example.org/posts/a-1/?id=other#top',
  ])('opens %s', (url) => {
    expect(parseUrl(url)).toEqual({ tab: 'FeedTab', name: 'Detail', params: { id: 'a-1' } });
  });

  test.each([
    'https://app.example.org.example.com/posts/a',
    'clubroom://posts/a%2Fb',
    'clubroom://posts/%',
    'clubroom://posts',
    'clubroom://posts/a/b',
    'clubroom://other/a',
    'https://app.example.org/',
  ])('ignores %s', (url) => expect(parseUrl(url)).toBeNull());
});
