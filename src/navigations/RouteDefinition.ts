import type { ComponentType } from 'react';
import type { ScreenProps } from '../types/navigation';
import type { RouteName } from '../types/routes';

interface RouteDefinition<TName extends RouteName> {
  component: ComponentType<ScreenProps<TName>>;
  /** Position in the split layout. `full` spans both panes. */
  pane: 'list' | 'detail' | 'full';
  /** For a `list` route: fills the detail pane while nothing is selected. */
  emptyDetail?: ComponentType;
  /** Hides the bottom tab bar. The landscape rail stays. */
  isTabBarHidden?: boolean;
  /** The deep link, such as `members/:memberId`, and the tab that it opens in. */
  link?: { path: string; tab: 'FeedTab' | 'GroupsTab' | 'ChatsTab' | 'EventsTab' | 'ProfileTab' };
}

export type RouteDefinitions = { [TName in RouteName]: RouteDefinition<TName> };
