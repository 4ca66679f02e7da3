import {
  CommonActions,
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { Screen } from '../../../src/components/common/Screen';
import { parseDeepLink } from '../../../src/navigations/parseDeepLink';
import type { RouteLayout } from '../../../src/navigations/RouteDefinition';
import { SplitStack } from '../../../src/navigations/splitStack/SplitStack';
import { renderWithProviders } from '../../support/renderWithProviders';

// The tab navigator sets a timer that would fire outside `act`.
jest.useFakeTimers();

const LAYOUTS: Record<string, RouteLayout> = {
  Root: { pane: 'list' },
  Search: { pane: 'list' },
  Detail: { pane: 'detail', link: { path: 'posts/:id', tab: 'FeedTab' } },
  Viewer: { pane: 'full' },
};
const Tabs = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef<ParamListBase>();

function getTitle({ name, params }: { name: string; params?: object }) {
  return [name, ...Object.values(params ?? {})].join(' ');
}

function TestScreen({ route }: { route: { name: string; params?: object } }) {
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
