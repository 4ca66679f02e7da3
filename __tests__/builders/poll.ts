import { collections, EMPTY_POLL, getPollId, type Poll } from '@clubroom/domain';

/** `overrides` is untyped, because a stored poll holds a `Date` in `closesAt`. */
export function buildPoll(overrides: object = {}): Poll {
  return { ...EMPTY_POLL, options: ['Tuesday', 'Thursday', 'Friday'], ...overrides };
}

export function getVotePath(memberId: string, documentPath: string) {
  return collections.pollVotes.getDocumentPath(memberId, getPollId(documentPath));
}
