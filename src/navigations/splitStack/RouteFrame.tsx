import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AppErrorBoundary } from '../../components/common/AppErrorBoundary';
import {
  ScreenFrameContext,
  ScreenPreloadContext,
  ScreenVisibilityContext,
  SelectedRouteContext,
} from '../../context/ScreenContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RouteLayout } from '../RouteLayout';

interface RouteFrameProps {
  layout: RouteLayout;
  isSplit: boolean;
  isVisible: boolean;
  isPreloaded: boolean;
  hasBackButton: boolean;
  selectedRoute: { name: string; params?: object } | null;
  children: ReactNode;
}

/** Provides a screen with its position in the layout, and contains its render errors. */
export function RouteFrame({
  layout,
  isSplit,
  isVisible,
  isPreloaded,
  hasBackButton,
  selectedRoute,
  children,
}: RouteFrameProps): ReactElement {
  const navigation = useAppNavigation();
  const frame = useMemo(
    () => ({
      goBack: hasBackButton ? () => navigation.goBack() : null,
      edges: {
        left: !isSplit || (layout.pane === 'full' && layout.isTabBarHidden === true),
        right: !isSplit || layout.pane !== 'list',
        bottom: isSplit || layout.isTabBarHidden === true,
      },
    }),
    [hasBackButton, isSplit, layout, navigation],
  );

  return (
    <ScreenFrameContext value={frame}>
      <ScreenVisibilityContext value={isVisible}>
        <SelectedRouteContext value={selectedRoute}>
          <ScreenPreloadContext value={isPreloaded}>
            <AppErrorBoundary>{children}</AppErrorBoundary>
          </ScreenPreloadContext>
        </SelectedRouteContext>
      </ScreenVisibilityContext>
    </ScreenFrameContext>
  );
}
