import type { IconName } from '../types/icon';
import type { RouteName, TabName } from '../types/navigation';

export interface TabDefinition {
  name: TabName;
  rootRouteName: RouteName;
  icon: IconName;
  selectedIcon: IconName;
}

export const TAB_DEFINITIONS: readonly TabDefinition[] = [
  { name: 'FeedTab', rootRouteName: 'Feed', icon: 'newspaper-outline', selectedIcon: 'newspaper' },
  { name: 'GroupsTab', rootRouteName: 'Groups', icon: 'people-outline', selectedIcon: 'people' },
  {
    name: 'ChatsTab',
    rootRouteName: 'Chats',
    icon: 'chatbubbles-outline',
    selectedIcon: 'chatbubbles',
  },
  {
    name: 'EventsTab',
    rootRouteName: 'Events',
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  {
    name: 'ProfileTab',
    rootRouteName: 'OwnProfile',
    icon: 'person-circle-outline',
    selectedIcon: 'person-circle',
  },
];
