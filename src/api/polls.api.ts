import { collections, getPollId, pollVoteSchema } from '@clubroom/domain';
import { query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';

export const VOTER_PAGE_SIZE = 20;

interface PollArgument {
  documentPath: string;
}

interface OwnVoteArgument extends PollArgument {
  /** For a closed poll, a server time after which no vote has changed. It needs no listener then. */
  votesChangedAt?: number;
}

export const pollsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnVote: build.query(
      createDocumentSubscription({
        schema: pollVoteSchema,
        getPath: ({ documentPath }: OwnVoteArgument, account) =>
          collections.pollVotes.getDocumentPath(account.id, getPollId(documentPath)),
        isPersisted: true,
        getChangeTime: ({ votesChangedAt }) => votesChangedAt,
      }),
    ),

    listVotes: build.query(
      createQuerySubscription({
        schema: pollVoteSchema,
        getPath: (_argument: PollArgument & { optionIndex: number }) =>
          collections.pollVotes.getPath(),
        getQueries: (votes, { documentPath, optionIndex }) => [
          query(
            votes,
            where('documentPath', '==', documentPath),
            where('optionIndexes', 'array-contains', optionIndex),
          ),
        ],
        pageSize: VOTER_PAGE_SIZE,
      }),
    ),

    // A query, so that it is polled, and sent once for all the screens that show the poll.
    publishPollResult: build.query({
      ...createCallableMutation('publishPollResult'),
      keepUnusedDataFor: 0,
    }),
  }),
});
