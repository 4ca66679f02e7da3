import {
  collections,
  createReactionCounts,
  REACTION_EMOJIS,
  RSVP_STATUSES,
} from '@clubroom/domain';
import { sum, zipObject } from 'es-toolkit';
import type { Aggregate } from './updateAggregate';

/** Each count lags behind its sources, so it is for display only and decides nothing. */
export const aggregates = {
  commentCount: {
    targetCollection: collections.posts,
    targetField: 'commentCount',
    targetIdField: 'postId',
    bucketField: 'deletedAt',
    bucketValues: [null],
    createValue: sum,
    shouldAdvanceUpdatedAt: true,
  },
  reactionCounts: {
    targetCollection: collections.messages,
    targetField: 'reactionCounts',
    targetIdField: 'messageId',
    bucketField: 'emoji',
    bucketValues: REACTION_EMOJIS,
    createValue: (counts) => createReactionCounts((_, index) => counts[index] ?? 0),
    shouldAdvanceUpdatedAt: true,
  },
  rsvpCounts: {
    targetCollection: collections.events,
    targetField: 'rsvpCounts',
    targetIdField: 'eventId',
    bucketField: 'status',
    bucketValues: RSVP_STATUSES,
    createValue: (counts) => zipObject(RSVP_STATUSES, counts),
    // Calendars use `updatedAt` as the event's version.
    shouldAdvanceUpdatedAt: false,
  },
  memberCount: {
    targetCollection: collections.groups,
    targetField: 'memberCount',
    targetIdField: 'groupId',
    bucketField: 'status',
    bucketValues: ['active'],
    createValue: sum,
    shouldAdvanceUpdatedAt: true,
  },
} satisfies Record<string, Aggregate>;
