import { collections, memberDocumentSchema } from '@clubroom/domain';
import { doc } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeDocument } from './core/observe';
import type { MemberArgument } from './StoreServices';

interface ProfileArgument extends MemberArgument {
  profileMemberId: string;
}

export const membersApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getMemberProfile: builder.query(
      createSubscription({
        observe: (firestore, { profileMemberId }: ProfileArgument) =>
          observeDocument(
            doc(firestore, collections.members.getDocumentPath(profileMemberId)),
            memberDocumentSchema,
          ),
        cache: {
          getKey: ({ profileMemberId }) => `members/${profileMemberId}`,
          schema: memberDocumentSchema.nullable(),
        },
      }),
    ),
    saveProfile: builder.mutation(createCallableMutation('saveProfile')),
  }),
});
