import { NO_CONTACT_DETAILS, type ContactDetails } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { profilesApi } from '../../api/profiles.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** Subscribes to what an active member shares. A null `memberId` reads nothing. */
export function useContactDetails(memberId: string | null): Subscription<ContactDetails> {
  const { value, ...subscription } = useSubscription(
    profilesApi.endpoints.getContactDetails,
    memberId === null ? skipToken : { memberId },
  );
  return { ...subscription, value: value === null ? NO_CONTACT_DETAILS : value };
}
