import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { NativeStackView, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { clamp } from 'es-toolkit/math/clamp';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { useIsSplitLayout, useIsTabletLayout } from '../../hooks/useIsSplitLayout';
import { OverviewScreen } from '../../screens/overview/OverviewScreen/OverviewScreen';
import { createStyles, useTheme } from '../../theme';
import type { RouteLayout } from '../RouteLayout';
import { SubscriptionBoundary } from '../SubscriptionBoundary';
import { RouteFrame } from './RouteFrame';

interface SplitStackViewProps extends ComponentProps<typeof NativeStackView> {
  getRouteLayout: (routeName: string) => RouteLayout;
}

type Descriptor = ReturnType<SplitStackViewProps['describe']>;

const TABLET_LIST_WIDTH_RATIO = 0.35;
const EMPTY_DETAIL_LAYOUT: RouteLayout = { pane: 'detail' };

/**
 * Shows one stack in two native stack views. The list pane holds the list routes. The detail pane
 * holds the other routes, and a placeholder for each list route. In portrait the placeholder is
 * transparent and the detail pane lies over the list pane, so rotation changes only styles.
 */
export function SplitStackView({
  getRouteLayout,
  ...viewProps
}: SplitStackViewProps): ReactElement {
  const { state, descriptors, describe } = viewProps;
  const styles = useStyles();
  const isSplit = useIsSplitLayout();
  const isTablet = useIsTabletLayout();
  const { sizes } = useTheme();
  const { width } = useWindowDimensions();
  const listWidth = isTablet
    ? clamp(Math.round(width * TABLET_LIST_WIDTH_RATIO), sizes.listPane, sizes.maxListPane)
    : sizes.listPane;
  const isTabSelected = useIsFocused();

  const panes = state.routes.map((route) => getRouteLayout(route.name).pane);
  const listRoutes = state.routes.filter((_, index) => panes[index] === 'list');
  const listIndex = panes.lastIndexOf('list');
  const areBothPanesVisible = isSplit && panes.at(-1) !== 'full';
  const isListVisible = areBothPanesVisible || listIndex === state.index;
  const isDetailVisible = areBothPanesVisible || listIndex !== state.index;
  const getRouteIndex = (routeKey: string) => state.routes.findIndex(({ key }) => key === routeKey);

  function renderFrame(
    { route, navigation }: Descriptor,
    layout: RouteLayout,
    children: ReactNode,
  ): ReactElement {
    const isPreloaded = !(route.key in descriptors);
    // A preloaded route is laid out for the position at which the list opens it.
    const index = isPreloaded ? listIndex + 1 : getRouteIndex(route.key);
    const isPlaceholder = layout === EMPTY_DETAIL_LAYOUT;
    const isBesideList = isSplit && layout.pane === 'detail' && panes[index - 1] === 'list';
    const isUncovered =
      index === listIndex && !isPlaceholder ? isListVisible : index === state.index;
    const isShown = isTabSelected && isUncovered && !isPreloaded;
    return (
      <NavigationContext value={navigation}>
        <RouteFrame
          layout={layout}
          isSplit={isSplit}
          isVisible={isShown && !isPlaceholder}
          isPreloaded={isPreloaded}
          hasBackButton={
            index > 0 && !isPlaceholder && (!isBesideList || layout.isCancellable === true)
          }
          selectedRoute={(isSplit && layout.pane === 'list' && state.routes[index + 1]) || null}
        >
          <SubscriptionBoundary isVisible={isShown}>{children}</SubscriptionBoundary>
        </RouteFrame>
      </NavigationContext>
    );
  }

  const addFrame = (descriptor: Descriptor): Descriptor => ({
    ...descriptor,
    options: { ...descriptor.options, contentStyle: styles.opaqueContent },
    render: () =>
      renderFrame(descriptor, getRouteLayout(descriptor.route.name), descriptor.render()),
  });
  const screenDescriptors = mapValues(descriptors, addFrame);

  // The list pane cannot show a detail. A transition over one would reveal the wrong screen, and a
  // swipe beside one would close the list alone, bypassing the detail's discard prompt.
  const listDescriptors = mapValues(screenDescriptors, (descriptor) => {
    const index = getRouteIndex(descriptor.route.key);
    const isAboveDetail = !isSplit && index > 0 && panes[index - 1] !== 'list';
    const options: NativeStackNavigationOptions = {
      ...descriptor.options,
      animation: isAboveDetail ? 'none' : 'default',
      gestureEnabled: index === state.index && !isAboveDetail,
    };
    return { ...descriptor, options };
  });

  const detailDescriptors = mapValues(screenDescriptors, (descriptor) => {
    const layout = getRouteLayout(descriptor.route.name);
    const { pane, overview, hasPhoneOverview, emptyDetail: EmptyDetail } = layout;
    if (pane !== 'list') return descriptor;
    const empty = EmptyDetail && <EmptyDetail />;
    const prompt =
      overview && (hasPhoneOverview ? isSplit : isTablet) ? (
        <OverviewScreen sectionNames={overview} empty={empty} />
      ) : (
        isSplit && <Screen>{empty}</Screen>
      );
    return {
      ...descriptor,
      options: { headerShown: false, animation: 'none' as const, gestureEnabled: false },
      render: () => renderFrame(descriptor, EMPTY_DETAIL_LAYOUT, prompt),
    };
  });

  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        testID="pane"
        aria-hidden={!isTabSelected || !isListVisible}
        style={[
          styles.listPane,
          isSplit && [styles.splitListPane, { width: listWidth }],
          !isListVisible && styles.inactivePane,
        ]}
      >
        <NativeStackView
          {...viewProps}
          state={{
            ...state,
            routes: listRoutes,
            index: listRoutes.length - 1,
            preloadedRoutes: [],
          }}
          descriptors={listDescriptors}
        />
      </View>
      <View
        collapsable={false}
        testID="pane"
        aria-hidden={!isTabSelected || !isDetailVisible}
        style={[
          StyleSheet.absoluteFill,
          areBothPanesVisible && { left: listWidth },
          !isDetailVisible && styles.inactivePane,
        ]}
      >
        <NativeStackView
          {...viewProps}
          descriptors={detailDescriptors}
          describe={(...parameters) => addFrame(describe(...parameters))}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  opaqueContent: { backgroundColor: colors.background },
  listPane: { flex: 1 },
  splitListPane: {
    borderRightWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  inactivePane: { pointerEvents: 'none' },
}));
