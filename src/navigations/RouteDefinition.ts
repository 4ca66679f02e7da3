import type { ComponentType } from 'react';
import type { ScreenProps, TabName } from '../types/navigation';
import type { RouteName } from '../types/routes';

export interface RouteLayout {
  /** Position in the split layout. `full` spans both panes. */
  pane: 'list' | 'detail' | 'full';
  /** For a `list` route: fills the detail pane while nothing is selected. */
  emptyDetail?: ComponentType;
  /** Hides the bottom tab bar. The landscape rail stays, unless `pane` is `full`. */
  isTabBarHidden?: boolean;
  /** The deep link, such as `members/:memberId`, and the tab that it opens in. */
  link?: { path: string; tab: TabName };
}

interface RouteDefinition<TName extends RouteName> extends RouteLayout {
  component: ComponentType<ScreenProps<TName>>;
}

export type RouteDefinitions = { [TName in RouteName]: RouteDefinition<TName> };
