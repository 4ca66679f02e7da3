import { omit } from 'es-toolkit';
import moment from 'moment-timezone';
import { storeSampleAttachments, storeSampleCover } from '../media/samples/storeSamples';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_EVENTS, type SampleEvent } from './sampleEvents';
import { createSampleRsvps } from './sampleRsvps';
import type { SeedData } from './SeedData';
import { writeDocuments, type DocumentEntry } from './writeDocuments';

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
  const { id: eventId, schedule, timezone = 'Europe/London' } = sample;
  const rsvps = createSampleRsvps(sample, otherMemberIds);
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
    ...rsvps.eventFields,
  };
  return [[`events/${eventId}`, event], ...rsvps.documents];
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
