import { collections, EMPTY_POLL, getPollId } from '@clubroom/domain';

/** `overrides` may hold a `Date` in `closesAt`, for a stored poll. */
export function buildPoll<TOverrides extends object>(overrides?: TOverrides) {
  return { ...EMPTY_POLL, options: ['Tuesday', 'Thursday', 'Friday'], ...overrides };
}

export function getVotePath(memberId: string, documentPath: string) {
  return collections.pollVotes.getDocumentPath(memberId, getPollId(documentPath));
}
