import { randomUUID } from 'node:crypto';
import {
  collections,
  getDefaultUntilDate,
  ISO_DATE_FORMAT,
  resolveFrequency,
} from '@clubroom/domain';
import { omit } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import moment from 'moment-timezone';
import { expandRecurrence } from '../../functions/src/events/series/expandRecurrence';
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
  const { id: eventId, schedule, frequency, timezone = 'Europe/London' } = sample;
  const rsvps = createSampleRsvps(sample, otherMemberIds);
  const firstDate = moment
    .tz(schedule.time, 'HH:mm', timezone)
    .isoWeekday(schedule.weekday)
    .add(schedule.weekOffset, 'weeks')
    .format(ISO_DATE_FORMAT);
  function getPeriod(date: string): object {
    const start = moment.tz(`${date}T${schedule.time}`, timezone);
    return {
      startsAt: start.toDate(),
      endsAt: start.add(schedule.durationHours, 'hours').toDate(),
    };
  }
  const event = {
    groupId: null,
    ...omit(sample, [
      'id',
      'schedule',
      'frequency',
      'rsvpOptions',
      'isCancelled',
      'coverScene',
      'pdfTitle',
    ]),
    ...(await storeUploads(sample)),
    timezone,
    ...getPeriod(firstDate),
    createdBy: TEST_LOGINS.organizationAdmin.id,
    updatedAt: FieldValue.serverTimestamp(),
    revisedAt: FieldValue.serverTimestamp(),
    cancelledAt: sample.isCancelled ? new Date() : null,
    isPublicPreviewEnabled: sample.groupId === undefined,
    ...rsvps.eventFields,
  };
  if (frequency === undefined)
    return [[collections.events.getDocumentPath(eventId), event], ...rsvps.documents];

  const recurrence = {
    frequency: resolveFrequency(frequency, firstDate),
    untilDate: getDefaultUntilDate(firstDate),
  };
  const series = { id: randomUUID(), recurrence, date: firstDate };
  const { dates } = await expandRecurrence(recurrence, firstDate);
  const laterEvent = { ...event, rsvpCounts: { going: 0, maybe: 0, no: 0 }, occupancy: null };
  return [
    [collections.events.getDocumentPath(eventId), { ...event, series }],
    ...dates.map((date): DocumentEntry => [
      collections.events.getDocumentPath(randomUUID()),
      { ...laterEvent, ...getPeriod(date), series: { ...series, date } },
    ]),
    ...rsvps.documents,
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
