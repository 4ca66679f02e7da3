import type { NotificationKind, PushTarget } from '@clubroom/domain';

export interface PushText {
  title: string;
  body: string;
}

export interface PushRequest {
  audience: { memberIds: string[] } | { groupId: string } | 'everyone';
  /** The switch in notification settings that controls this push. */
  kind: NotificationKind;
  /** Neither the actor nor a member who blocked the actor receives the push. */
  actorId: string | null;
  /** The group that the push is about. If it is hidden, a generic text replaces `createText`. */
  groupId: string | null;
  /** A `channel` target also excludes the members who muted that channel. */
  target: PushTarget;
  /** Identifies the cause, so that a repeated trigger replaces its own notification. */
  collapseId: string;
  /** A name is empty if its id is null. The result is truncated to fit a notification. */
  createText: (names: { actorName: string; groupName: string }) => PushText;
}
