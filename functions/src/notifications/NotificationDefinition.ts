import type {
  Channel,
  Group,
  Message,
  NotificationKind,
  NotificationParameters,
  NotificationType,
  PushTarget,
} from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';

export interface NotificationContent {
  title: string;
  body: string;
  target: PushTarget;
  /** The id of the cause, if a target has several. A device shows one notification for each. */
  collapseId?: string;
  /** The time of the cause, if several share `collapseId`. A later one renews the inbox entry. */
  occurredAt?: number;
  /** The chat message that `body` quotes. Mutes, previews and read state apply to it. */
  message?: Message;
  /** The group or multi-person chat of the notification, from which its recipients follow. */
  channel?: Channel | null;
  /** The switch of the notification that this one replaces. Either switch allows the delivery. */
  replacedKind?: NotificationKind;
}

export interface RenderScope extends FunctionsContext {
  actorId: string | null;
  /** Empty if `actorId` is null. */
  actorName: string;
  group: Group | null;
}

export interface NotificationPolicy {
  /** The switch in notification settings that controls this type. */
  kind: NotificationKind;
  /** Also reaches the members who blocked the actor. Its text must not name the actor. */
  ignoresBlocks?: true;
  /** Is pushed at every notification level of its group. */
  ignoresLevel?: true;
  /** Also reaches an audience outside the notification's group. */
  reachesNonMembers?: boolean;
  /** Writes an inbox entry and sends no push. */
  isInboxOnly?: true;
  /** Overrides how many pushes an actor causes at once for one audience. Null is unlimited. */
  maxCountPerHour?: number | null;
}

/** For notifications from the organization, to which neither a block nor a rate limit applies. */
export const OFFICIAL_POLICY = { ignoresBlocks: true, maxCountPerHour: null } as const;

export interface NotificationDefinition<TParameters> extends NotificationPolicy {
  /** Runs at every delivery attempt. Returns null if the notification no longer applies. */
  render: (
    parameters: TParameters,
    scope: RenderScope,
  ) => Promise<NotificationContent | null> | NotificationContent | null;
}

export type NotificationCatalog = {
  [TType in NotificationType]: NotificationDefinition<NotificationParameters[TType]>;
};

export type RenderedNotification = NotificationContent &
  NotificationPolicy & { collapseId: string; group: Group | null };
