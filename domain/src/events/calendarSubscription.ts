import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { timestampSchema } from '../time';

/** Outside `/events/`, so that a phone does not open the app. */
export const CALENDAR_SUBSCRIPTION_PATH_PREFIX = '/calendar/subscriptions/';

export const calendarSubscriptionSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  secret: z.string(),
  createdAt: timestampSchema,
});

export const calendarSubscriptionCallables = {
  /** Keeps an existing subscription, so a retry does not change its URL. */
  createCalendarSubscription: { access: 'active', input: z.object({}), output: z.null() },
  revokeCalendarSubscription: { access: 'active', input: z.object({}), output: z.null() },
} satisfies CallableContracts;

export function getCalendarSubscriptionUrl(linkBaseUrl: string, secret: string): string {
  return `${linkBaseUrl}${CALENDAR_SUBSCRIPTION_PATH_PREFIX}${secret}.ics`;
}
