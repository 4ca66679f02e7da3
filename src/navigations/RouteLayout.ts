import type { ComponentType } from 'react';
import type { OverviewSectionName } from '../screens/overview/OverviewScreen/OverviewScreen';
import type { TabName } from '../types/navigation';

export interface RouteLayout {
  /** Position in the split layout. `full` spans both panes. */
  pane: 'list' | 'detail' | 'full';
  /** For a `list` route: fills the detail pane while nothing is selected. */
  emptyDetail?: ComponentType;
  /** For a `list` route: replaces `emptyDetail` on a tablet. */
  overview?: readonly OverviewSectionName[];
  /** Shows `overview` on a phone too, for a list whose header fills a low screen. */
  hasPhoneOverview?: boolean;
  /** Hides the bottom tab bar. The landscape rail stays, unless `pane` is `full`. */
  isTabBarHidden?: boolean;
  /** Keeps the back button beside a list, for a task that the member may abandon. */
  isCancellable?: boolean;
  /** The deep link, such as `members/:memberId`, and the tab that it opens in. */
  link?: { path: string; tab: TabName };
}
