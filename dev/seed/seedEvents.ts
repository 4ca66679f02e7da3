import { collections, RSVP_STATUSES, type RsvpStatus } from '@clubroom/domain';
import { countBy, omit } from 'es-toolkit';
import moment from 'moment-timezone';
import { storeSampleAttachments, storeSampleCover } from '../media/samples/storeSamples';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_EVENTS, type SampleEvent } from './sampleEvents';
import type { SeedData } from './SeedData';
import { writeDocuments, type DocumentEntry } from './writeDocuments';

const STATUS_CYCLE: RsvpStatus[] = ['going', 'going', 'going', 'maybe', 'going', ...RSVP_STATUSES];

async function storeUploads({ coverScene, pdfTitle }: SampleEvent): Promise<object> {
  const { id } = TEST_LOGINS.organizationAdmin;
  return {
    cover: coverScene ? await storeSampleCover(id, coverScene) : null,
    attachments: await storeSampleAttachments(id, pdfTitle ? [{ pdf: pdfTitle }] : []),
    uploaderIds: [id],
  };
}

async function createDocuments(
  sample: SampleEvent,
  otherMemberIds: string[],
): Promise<DocumentEntry[]> {
  const { id: eventId, schedule, rsvpOptions, timezone = 'Europe/London' } = sample;
  const rsvps = otherMemberIds.slice(0, rsvpOptions.count).map((memberId, index) => ({
    memberId,
    status: STATUS_CYCLE[index % STATUS_CYCLE.length] ?? 'going',
  }));
  if (rsvpOptions.memberLogin)
    rsvps.push({ memberId: TEST_LOGINS.member.id, status: rsvpOptions.memberLogin });

  const start = moment
    .tz(schedule.time, 'HH:mm', timezone)
    .isoWeekday(schedule.weekday)
    .add(schedule.weekOffset, 'weeks');
  const event = {
    groupId: null,
    ...omit(sample, ['id', 'schedule', 'rsvpOptions', 'isCancelled', 'coverScene', 'pdfTitle']),
    ...(await storeUploads(sample)),
    timezone,
    startsAt: start.toDate(),
    endsAt: start.clone().add(schedule.durationHours, 'hours').toDate(),
    createdBy: TEST_LOGINS.organizationAdmin.id,
    updatedAt: new Date(),
    cancelledAt: sample.isCancelled ? new Date() : null,
    isPublicPreviewEnabled: sample.groupId === undefined,
    rsvpCounts: Object.assign(
      { going: 0, maybe: 0, no: 0 },
      countBy(rsvps, ({ status }) => status),
    ),
  };
  return [
    [`events/${eventId}`, event],
    ...rsvps.map((rsvp): DocumentEntry => [
      collections.rsvps.getDocumentPath(eventId, rsvp.memberId),
      { eventId, ...rsvp },
    ]),
  ];
}

export async function seedEvents({ members, groups }: SeedData): Promise<void> {
  const activeMemberIds = members.filter(({ status }) => status === 'active').map(({ id }) => id);
  const documents = await Promise.all(
    Object.values<SampleEvent>(SAMPLE_EVENTS).map((sample) => {
      const memberIds =
        groups.find(({ id }) => id === sample.groupId)?.memberIds ?? activeMemberIds;
      return createDocuments(
        sample,
        memberIds.filter((id) => id !== TEST_LOGINS.member.id),
      );
    }),
  );
  await writeDocuments(documents.flat());
}
