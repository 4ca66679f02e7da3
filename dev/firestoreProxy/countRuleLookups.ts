/** A read or write of the app, as the rules see it. */
export interface DocumentAccess {
  collectionId: string;
  /** Empty for a query. */
  documentName: string;
  /** The fields that a query filters or orders by. */
  fields: string[];
}

type GetLookups = (access: DocumentAccess) => string[];

const getChannelLookups: GetLookups = ({ documentName }) => {
  if (documentName.includes('/dm_')) return ['recipient', 'block', 'channel'];
  return documentName.includes('/mp_') ? [] : ['group'];
};
const getEventLookups: GetLookups = ({ fields }) => (fields.includes('eventId') ? ['event'] : []);

/**
 * The documents that firestore.rules looks up besides the account, in a joined group or an existing
 * chat. Where they depend on stored or written values, it lists the maximum.
 */
const LOOKUPS: Record<'read' | 'write', Record<string, GetLookups>> = {
  read: {
    allocations: getEventLookups,
    checkIns: getEventLookups,
    comments: () => ['thread'],
    contactDetails: () => ['owner'],
    eventMessages: () => ['event', 'rsvp'],
    feedReactions: ({ fields }) => (fields.length > 0 ? ['comment', 'thread'] : []),
    pollVotes: ({ fields }) => (fields.length > 0 ? ['poll'] : []),
    reactions: () => ['message'],
    rsvps: getEventLookups,
  },
  write: {
    comments: () => ['comment', 'thread', 'group', 'block'],
    feedReactions: () => ['comment', 'thread', 'group', 'block'],
    messages: getChannelLookups,
    noticeConfirmations: () => ['post'],
    participantStates: getChannelLookups,
    pollVotes: () => ['poll', 'group'],
    posts: () => ['group'],
    reactions: (access) => ['message', ...getChannelLookups(access)],
    rsvps: () => ['event', 'group'],
    threadFollows: () => ['thread'],
  },
};

/** Returns the distinct documents that the rules read for one request. The emulator reports none. */
export function countRuleLookups(method: 'read' | 'write', accesses: DocumentAccess[]): number {
  const lookups = accesses.flatMap((access) =>
    access.collectionId === 'accounts'
      ? []
      : ['account', ...(LOOKUPS[method][access.collectionId]?.(access) ?? [])],
  );
  return new Set(lookups).size;
}
