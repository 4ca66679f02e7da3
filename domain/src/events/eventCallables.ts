import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import { eventFieldsSchema } from './eventFields';

export const EVENT_ERROR_CODES = [
  'end_before_start',
  'skipped_local_time',
  'event_cancelled',
  'no_calendar',
] as const;

export const eventCallables = {
  /** Creates or updates. The app generates `eventId`, so a retry cannot create a second event. */
  saveEvent: {
    access: 'organizationAdmin',
    input: z.object({ eventId: idSchema, fields: eventFieldsSchema, baseline: editBaselineSchema }),
    output: z.null(),
  },
  setEventPublicPreview: {
    access: 'organizationAdmin',
    input: z.object({ eventId: idSchema, isPublicPreviewEnabled: z.boolean() }),
    output: z.null(),
  },
  cancelEvent: {
    access: 'organizationAdmin',
    input: z.object({ eventId: idSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
