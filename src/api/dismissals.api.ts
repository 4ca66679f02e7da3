import { z } from 'zod';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';

const COLLECTION = 'dismissals';

const dismissalSchema = z.object({ dismissedAt: z.number() });

interface DismissalKey {
  memberId: string;
  id: string;
}

export const dismissalsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDismissal: build.query({
      ...createRequest(async ({ durableStorage }, { memberId, id }: DismissalKey) => {
        const dismissal = await durableStorage.read(memberId, COLLECTION, id, dismissalSchema);
        return dismissal?.dismissedAt ?? 0;
      }),
      // Reading it again when the list scrolls back would shift the posts.
      keepUnusedDataFor: Infinity,
    }),
    setDismissal: build.mutation(
      createRequest(
        (
          { durableStorage },
          { memberId, id, dismissedAt }: DismissalKey & { dismissedAt: number },
        ) => durableStorage.write(memberId, COLLECTION, id, { dismissedAt }),
      ),
    ),
  }),
});
