import { collections, memberSettingsSchema, type MemberSettingsChanges } from '@clubroom/domain';
import { doc, setDoc } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeDocument } from './core/observe';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument } from './StoreServices';

export const memberSettingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMemberSettings: build.query(
      createSubscription({
        observe: (firestore, { memberId }: MemberArgument) =>
          observeDocument(
            doc(firestore, collections.memberSettings.getDocumentPath(memberId)),
            memberSettingsSchema,
          ),
        cache: { getKey: () => 'memberSettings', schema: memberSettingsSchema.nullable() },
      }),
    ),
    updateMemberSettings: build.mutation(
      createRequest(
        (
          { firebase },
          { memberId, changes }: MemberArgument & { changes: MemberSettingsChanges },
        ) =>
          withTimeout(
            setDoc(
              doc(firebase.firestore, collections.memberSettings.getDocumentPath(memberId)),
              changes,
              { merge: true },
            ),
          ),
      ),
    ),
  }),
});
