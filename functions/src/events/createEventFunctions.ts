import { rsvpSchema } from '@clubroom/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { createCallable } from '../core/createCallable';
import { parseDocument } from '../core/documents';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { cancelEvent } from './cancelEvent';
import { saveEvent } from './saveEvent';
import { syncRsvpCounts } from './syncRsvpCounts';

/** A push can read the device tokens of the whole organization. */
const PUSH_OPTIONS = { timeoutSeconds: 300, memory: '1GiB' } as const;

export function createEventFunctions(context: FunctionsContext): FunctionExports {
  return {
    saveEvent: createCallable(context, 'saveEvent', saveEvent, PUSH_OPTIONS),
    cancelEvent: createCallable(context, 'cancelEvent', cancelEvent, PUSH_OPTIONS),
    onRsvpWritten: onDocumentWritten(
      { document: 'rsvps/{rsvpId}', retry: true },
      async ({ data }) => {
        const rsvp =
          parseDocument(data?.after, rsvpSchema) ?? parseDocument(data?.before, rsvpSchema);
        if (rsvp) await syncRsvpCounts(context, rsvp.eventId);
      },
    ),
  };
}
