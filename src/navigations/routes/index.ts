import type { RouteDefinitions } from '../RouteDefinition';
import { adminRoutes } from './adminRoutes';
import { authRoutes } from './authRoutes';
import { chatRoutes } from './chatRoutes';
import { deletionRoutes } from './deletionRoutes';
import { eventRoutes } from './eventRoutes';
import { feedRoutes } from './feedRoutes';
import { groupRoutes } from './groupRoutes';
import { mediaRoutes } from './mediaRoutes';
import { memberRoutes } from './memberRoutes';
import { messageRoutes } from './messageRoutes';
import { searchRoutes } from './searchRoutes';

export const routeDefinitions: RouteDefinitions = {
  ...adminRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...deletionRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...groupRoutes,
  ...mediaRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...searchRoutes,
};
