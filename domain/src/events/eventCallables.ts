import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { contentPathSchema } from '../content';
import { idSchema } from '../id';
import { eventFieldsSchema } from './eventFields';
import { seriesScopeSchema } from './recurrence';
import { SERIES_ERROR_CODES } from './recurrenceLimits';

export const EVENT_ERROR_CODES = [
  'end_before_start',
  'skipped_local_time',
  'event_cancelled',
  'group_events_disabled',
  'no_calendar',
  'poll_event_exists',
  ...SERIES_ERROR_CODES,
] as const;

/** The document is absent, and groups may create events, until an admin changes that. */
export const eventSettingsSchema = z.object({ areGroupEventsEnabled: z.boolean() });

export const eventCallables = {
  setGroupEventsEnabled: {
    access: 'organizationAdmin',
    input: eventSettingsSchema,
    output: z.null(),
  },
  /** Creates or updates. The app generates `eventId`, so a retry cannot create a second event. */
  saveEvent: {
    access: 'active',
    input: z.object({
      eventId: idSchema,
      /** The group of a new event. An event never changes its group. */
      groupId: idSchema.nullable().default(null),
      /** The post or message from whose poll a new event is created. */
      pollPath: contentPathSchema.nullish(),
      fields: eventFieldsSchema,
      baseline: editBaselineSchema,
      scope: seriesScopeSchema.default('single'),
    }),
    output: z.null(),
  },
  setEventPublicPreview: {
    access: 'active',
    input: z.object({ eventId: idSchema, isPublicPreviewEnabled: z.boolean() }),
    output: z.null(),
  },
  cancelEvent: {
    access: 'active',
    input: z.object({ eventId: idSchema, scope: seriesScopeSchema.default('single') }),
    output: z.null(),
  },
} satisfies CallableContracts;
