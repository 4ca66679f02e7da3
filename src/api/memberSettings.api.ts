import { collections, memberSettingsSchema, type MemberSettingsChanges } from '@clubroom/domain';
import { doc, setDoc } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument } from './StoreServices';

export const memberSettingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMemberSettings: build.query(
      createDocumentSubscription({
        schema: memberSettingsSchema,
        getPath: (_argument: undefined, account) =>
          collections.memberSettings.getDocumentPath(account.id),
        isPersisted: true,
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
