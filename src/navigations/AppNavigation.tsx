import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useRef, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SanctionProvider } from '../components/moderation/SanctionProvider';
import { useAppDispatch } from '../hooks/useAppStore';
import { useIsSplitLayout } from '../hooks/useIsSplitLayout';
import { voicePaused } from '../reducers/voice.reducer';
import { useTheme } from '../theme';
import type { TabParamList } from '../types/navigation';
import { getTabBarVariant } from './getTabBarVariant';
import { navigationRef, openPendingRoute } from './openRoute';
import { SubscriptionBoundary } from './SubscriptionBoundary';
import { TabBar } from './TabBar';
import { TAB_DEFINITIONS } from './tabDefinitions';
import { TabStack } from './TabStack';
import { usePushNavigation } from './usePushNavigation';

const Tabs = createBottomTabNavigator<TabParamList>();

const tabScreens = TAB_DEFINITIONS.map(({ name, rootRouteName }) => (
  <Tabs.Screen key={name} name={name}>
    {() => <TabStack rootRouteName={rootRouteName} />}
  </Tabs.Screen>
));

/**
 * A voice message has no controls outside its screen. A touch on the chat list also changes the
 * navigation state, by preloading a conversation, and must not pause it.
 */
function usePauseVoiceOnRouteChange(): () => void {
  const dispatch = useAppDispatch();
  const routeRef = useRef<object>(undefined);
  return () => {
    const route = navigationRef.getCurrentRoute();
    if (!isEqual(route, routeRef.current)) dispatch(voicePaused());
    routeRef.current = route;
  };
}

export function AppNavigation(): ReactElement {
  const { colors, isDark, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const isSplit = useIsSplitLayout();
  const pauseVoiceOnRouteChange = usePauseVoiceOnRouteChange();
  usePushNavigation();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    // In portrait the list pane shows through the detail pane's native stack.
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.transparent } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      onStateChange={pauseVoiceOnRouteChange}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        pauseVoiceOnRouteChange();
        openPendingRoute();
      }}
    >
      <SanctionProvider>
        <Tabs.Navigator
          tabBar={(props) => (
            <SubscriptionBoundary isVisible>
              <TabBar {...props} />
            </SubscriptionBoundary>
          )}
          // Changing `tabBarPosition` would reorder the navigator's views and reset scroll positions.
          screenOptions={({ route }) => ({
            headerShown: false,
            sceneStyle: getTabBarVariant(route, isSplit) === 'rail' && {
              marginLeft: sizes.rail + insets.left,
            },
          })}
        >
          {tabScreens}
        </Tabs.Navigator>
      </SanctionProvider>
    </NavigationContainer>
  );
}
