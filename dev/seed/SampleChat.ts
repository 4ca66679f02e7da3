import type { ReactionEmoji } from '@clubroom/domain';
import type { Sample } from '../media/samples/storeSamples';

interface SampleMessageOptions {
  attachments?: Sample[];
  /** The index of the quoted message in the chat. */
  replyToIndex?: number;
  isEdited?: boolean;
  isForwarded?: true;
  isPinned?: true;
  /** One other participant reacts with each. */
  reactions?: ReactionEmoji[];
}

/** `sender` is a display name or, in a group, an index among the members who are no test login. */
export type SampleMessage = [
  ageMinutes: number,
  sender: string | number,
  text: string,
  options?: SampleMessageOptions,
];

export interface SampleChat {
  /** Without it, the participants are the senders. */
  groupId?: string;
  /** Required for more than two senders outside a group. The first one started the chat. */
  multiChat?: { channelId: string; name: string | null };
  /** Oldest first. */
  messages: SampleMessage[];
  /** By display name. A participant without an entry has read everything. */
  states?: Record<
    string,
    { unreadCount?: number; isArchived?: boolean; isMuted?: boolean; isPinned?: boolean }
  >;
}

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
