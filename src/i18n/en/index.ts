import type { ErrorCode } from '@clubroom/domain';
import { admin } from './admin';
import { assignments } from './assignments';
import { auth } from './auth';
import { calendarSubscription } from './calendarSubscription';
import { chatInfo } from './chatInfo';
import { chats } from './chats';
import { comments } from './comments';
import { common } from './common';
import { deletion } from './deletion';
import { directory } from './directory';
import { events } from './events';
import { feed } from './feed';
import { groups } from './groups';
import { inbox } from './inbox';
import { lifecycle } from './lifecycle';
import { mail } from './mail';
import { media } from './media';
import { members } from './members';
import { messages } from './messages';
import { moderation } from './moderation';
import { multiChats } from './multiChats';
import { news } from './news';
import { notices } from './notices';
import { outbox } from './outbox';
import { polls } from './polls';
import { profiles } from './profiles';
import { push } from './push';
import { rsvps } from './rsvps';
import { search } from './search';
import { series } from './series';
import { sharing } from './sharing';
import { update } from './update';

const errors = {
  ...common.errors,
  ...admin.errors,
  ...assignments.errors,
  ...auth.errors,
  ...deletion.errors,
  ...events.errors,
  ...groups.errors,
  ...media.errors,
  ...members.errors,
  ...messages.errors,
  ...moderation.errors,
  ...multiChats.errors,
  ...news.errors,
  ...profiles.errors,
  ...series.errors,
} as const satisfies Record<ErrorCode, string>;

export const en = {
  admin,
  assignments,
  auth,
  calendarSubscription,
  chatInfo,
  chats,
  comments,
  common,
  deletion,
  directory,
  events,
  feed,
  groups,
  inbox,
  lifecycle,
  mail,
  media,
  members,
  messages,
  moderation,
  multiChats,
  news,
  notices,
  outbox,
  polls,
  profiles,
  push,
  rsvps,
  search,
  series,
  sharing,
  update,
  errors,
} as const;
