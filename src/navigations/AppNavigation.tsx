import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch } from '../hooks/useAppStore';
import { useIsSplitLayout } from '../hooks/useIsSplitLayout';
import { voicePaused } from '../reducers/voice.reducer';
import { useTheme } from '../theme';
import type { TabParamList } from '../types/navigation';
import { getTabBarVariant } from './getTabBarVariant';
import { navigationRef, openPendingRoute } from './openRoute';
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

export function AppNavigation(): ReactElement {
  const { colors, isDark, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const isSplit = useIsSplitLayout();
  const dispatch = useAppDispatch();
  usePushNavigation();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    // In portrait the list pane shows through the detail pane's native stack.
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.transparent } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      // A voice message has no controls outside its screen.
      onStateChange={() => dispatch(voicePaused())}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={openPendingRoute}
    >
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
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
    </NavigationContainer>
  );
}
