import {
  collections,
  createReactionCounts,
  REACTION_EMOJIS,
  RSVP_STATUSES,
} from '@clubroom/domain';
import { sum, zipObject } from 'es-toolkit';
import type { Aggregate } from './updateAggregate';

function defineCommentCount(kind: 'post' | 'event'): Aggregate {
  return {
    targetCollection: collections[`${kind}s`],
    targetField: 'commentCount',
    targetIdField: `${kind}Id`,
    bucketField: 'deletedAt',
    bucketValues: [null],
    createValue: sum,
  };
}

function defineReactionCounts(kind: 'post' | 'comment' | 'message'): Aggregate {
  return {
    targetCollection: collections[`${kind}s`],
    targetField: 'reactionCounts',
    targetIdField: `${kind}Id`,
    bucketField: 'emoji',
    bucketValues: REACTION_EMOJIS,
    createValue: (counts) => createReactionCounts((_, index) => counts[index] ?? 0),
  };
}

/** Each count lags behind its sources, so it is for display only and decides nothing. */
export const aggregates = {
  postCommentCount: defineCommentCount('post'),
  eventCommentCount: defineCommentCount('event'),
  postReactionCounts: defineReactionCounts('post'),
  commentReactionCounts: defineReactionCounts('comment'),
  messageReactionCounts: defineReactionCounts('message'),
  rsvpCounts: {
    targetCollection: collections.events,
    targetField: 'rsvpCounts',
    targetIdField: 'eventId',
    bucketField: 'status',
    bucketValues: RSVP_STATUSES,
    createValue: (counts) => zipObject(RSVP_STATUSES, counts),
  },
  memberCount: {
    targetCollection: collections.groups,
    targetField: 'memberCount',
    targetIdField: 'groupId',
    bucketField: 'status',
    bucketValues: ['active'],
    createValue: sum,
  },
} satisfies Record<string, Aggregate>;
