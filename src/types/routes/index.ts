import type { AdminRoutes } from './adminRoutes';
import type { AuthRoutes } from './authRoutes';
import type { ChatRoutes } from './chatRoutes';
import type { DeletionRoutes } from './deletionRoutes';
import type { EventRoutes } from './eventRoutes';
import type { FeedRoutes } from './feedRoutes';
import type { GroupRoutes } from './groupRoutes';
import type { MediaRoutes } from './mediaRoutes';
import type { MemberRoutes } from './memberRoutes';
import type { MessageRoutes } from './messageRoutes';
import type { SearchRoutes } from './searchRoutes';

/** Every tab's stack can open every route. */
export type StackParamList = AdminRoutes &
  AuthRoutes &
  ChatRoutes &
  DeletionRoutes &
  EventRoutes &
  FeedRoutes &
  GroupRoutes &
  MediaRoutes &
  MemberRoutes &
  MessageRoutes &
  SearchRoutes;

export type RouteName = keyof StackParamList;
