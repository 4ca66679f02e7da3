import {
  collections,
  contactDetailsSchema,
  profileFieldsSchema,
  profileValuesSchema,
} from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { REQUEST_TIMEOUT_MS } from './core/withTimeout';

export const profilesApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['MemberDetails'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getProfileFields: build.query(
        createDocumentSubscription({
          schema: profileFieldsSchema,
          getPath: () => collections.profileFields.getDocumentPath(),
          isPersisted: true,
        }),
      ),
      getOwnValues: build.query(
        createDocumentSubscription({
          schema: profileValuesSchema,
          getPath: (_argument: undefined, { id }) => collections.profileValues.getDocumentPath(id),
          isPersisted: true,
        }),
      ),
      getContactDetails: build.query(
        createDocumentSubscription({
          schema: contactDetailsSchema,
          getPath: ({ memberId }: { memberId: string }) =>
            collections.contactDetails.getDocumentPath(memberId),
          isPersisted: true,
        }),
      ),
      /** Never stored on the device, because an admin's result holds private values. */
      getMemberDetails: build.query({
        ...createCallableMutation('getMemberDetails', { timeout: REQUEST_TIMEOUT_MS }),
        providesTags: ['MemberDetails'],
        keepUnusedDataFor: 0,
      }),
      countSharedGroups: build.query(createCallableMutation('countSharedGroups')),

      saveMemberValues: build.mutation({
        ...createCallableMutation('saveMemberValues'),
        invalidatesTags: ['MemberDetails'],
      }),
      setUnlisted: build.mutation(createCallableMutation('setUnlisted')),
      saveProfileField: build.mutation(createCallableMutation('saveProfileField')),
      setProfileFieldRetired: build.mutation(createCallableMutation('setProfileFieldRetired')),
      orderProfileFields: build.mutation(createCallableMutation('orderProfileFields')),
    }),
  });
