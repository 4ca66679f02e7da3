import {
  allocationSchema,
  collections,
  createZonedMoment,
  DomainError,
  mapRsvpStatesByMemberId,
  normalizeSearchText,
  rsvpSchema,
  type RsvpState,
} from '@clubroom/domain';
import { keyBy, sortBy } from 'es-toolkit';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocuments, readSnapshots } from '../core/documents';
import { formatCsv } from '../core/formatCsv';
import { readManagedEvent } from '../events/readEvent';
import { readMembers } from '../members/readMembers';
import { readMemberIds } from '../notifications/readRecipients';
import { queryByEvent } from './queryByEvent';

const HEADINGS = [
  'Name',
  'Answer',
  'Guests',
  'Guests waiting',
  'Waiting list',
  'Answered',
  'Attended',
];
/** In the order of the export. */
const STATUS_LABELS: Record<RsvpState['status'] | 'unanswered', string> = {
  going: 'Going',
  waitlisted: 'Waiting list',
  pending: 'Waiting list',
  maybe: 'Maybe',
  no: 'Not going',
  unanswered: 'No answer',
};

/** Also accepts a member without an RSVP. */
export const setCheckIn: CallableHandler<'setCheckIn'> = async (
  { firestore },
  { caller, input: { eventId, memberId, isCheckedIn } },
) => {
  await readManagedEvent(firestore, caller, eventId);
  const reference = firestore.doc(collections.checkIns.getDocumentPath(eventId, memberId));
  await firestore.runTransaction(async (transaction) => {
    const [member] = await readMembers(firestore, transaction, [memberId]);
    if (!member) throw new DomainError('not_found', `member not found: memberId=${memberId}`);
    if (isCheckedIn) transaction.set(reference, { eventId, memberId });
    else transaction.delete(reference);
  });
};

/** Lists the RSVPs and check-ins. It has no addresses, which a group's admins may not see. */
export const exportRsvps: CallableHandler<'exportRsvps'> = async (
  { firestore },
  { caller, input: { eventId } },
) => {
  const event = await readManagedEvent(firestore, caller, eventId);
  const [rsvpResult, allocationResult, checkedInIds] = await Promise.all([
    queryByEvent(firestore, collections.rsvps, eventId).get(),
    queryByEvent(firestore, collections.allocations, eventId).get(),
    readMemberIds(queryByEvent(firestore, collections.checkIns, eventId)).then(
      (ids) => new Set(ids),
    ),
  ]);
  const rsvps = parseDocuments(rsvpResult.docs, rsvpSchema);
  const rsvpsByMemberId = keyBy(rsvps, ({ memberId }) => memberId);
  const states = mapRsvpStatesByMemberId(
    event,
    rsvps,
    parseDocuments(allocationResult.docs, allocationSchema),
  );
  const profiles = await readSnapshots(
    firestore,
    [...states.keys(), ...checkedInIds].map((id) => collections.members.getDocumentPath(id)),
  );
  const rows = profiles.map((profile) => {
    const state = states.get(profile.id);
    const status = state?.status ?? 'unanswered';
    const name = String(profile.get('displayName') ?? '');
    const answeredAt = rsvpsByMemberId[profile.id]?.answeredAt;
    return {
      statusIndex: Object.keys(STATUS_LABELS).indexOf(status),
      position: status === 'waitlisted' ? state?.waitlistPosition : 0,
      sortName: normalizeSearchText(name),
      cells: [
        name,
        STATUS_LABELS[status],
        state && state.guestCount - state.waitingGuestCount,
        state?.waitingGuestCount,
        state?.waitlistPosition,
        answeredAt ? createZonedMoment(answeredAt, event.timezone).format('YYYY-MM-DD HH:mm') : '',
        checkedInIds.has(profile.id) ? 'Yes' : '',
      ],
    };
  });
  const sortedRows = sortBy(rows, ['statusIndex', 'position', 'sortName']);
  return { text: formatCsv([HEADINGS, ...sortedRows.map(({ cells }) => cells)]) };
};
