import {
  ATTACHMENT_LIMITS,
  createEventSearch,
  toEventFields,
  type EventFields,
  type OrganizationEvent,
  type RecurrenceFrequency,
} from '@clubroom/domain';
import { range, uniq } from 'es-toolkit';
import { buildAttachment } from '../../builders/attachment';
import { buildSeries, editSeries } from '../../builders/series';

const createSchedule = (date: string, time = '19:00') => ({
  start: { date: `2030-${date}`, time },
  end: { date: `2030-${date}`, time: '21:00' },
});
const createRecurrence = (frequency: RecurrenceFrequency, untilDate: string) => ({
  recurrence: { frequency, untilDate: `2030-${untilDate}` },
});
const buildFile = (fileName: string) =>
  buildAttachment({ kind: 'file', fileName, url: `fake://${fileName}` });
const listDates = (events: OrganizationEvent[]) =>
  events.map((event) => toEventFields(event).start.date.slice(5)).join(' ');

/** The five Tuesdays of January 2030. */
let events: OrganizationEvent[];
beforeEach(async () => {
  events = await buildSeries({
    ...createSchedule('01-01'),
    ...createRecurrence('weekly', '01-29'),
  });
});

test.each<[RecurrenceFrequency, string]>([
  ['biweekly', '03-19 04-02 04-16 04-30'],
  ['monthlyByDate', '01-31 03-31'],
  ['monthlyByWeekday', '01-01 02-05 03-05 04-02'],
  ['monthlyByWeekday', '01-29 02-26 03-26 04-30'],
  ['monthlyByLastWeekday', '02-26 03-26 04-30'],
  ['monthlyByLastWeekday', '02-12 03-12 04-09'],
  ['weekly', '04-30'],
])('%s gives %s', async (frequency, expectedDates) => {
  const fields = {
    ...createSchedule(expectedDates.slice(0, 5)),
    ...createRecurrence(frequency, '04-30'),
  };
  expect(listDates(await buildSeries(fields))).toBe(expectedDates);
});

test.each<[string, Partial<EventFields>]>([
  ['series_ends_before_start', createRecurrence('weekly', '01-07')],
  ['series_too_long', { recurrence: { frequency: 'weekly', untilDate: '2032-01-09' } }],
  [
    'occurrences_overlap',
    { ...createRecurrence('biweekly', '06-30'), end: createSchedule('06-30').end },
  ],
])('rejects with %s', async (code, changes) => {
  await expect(editSeries(events, 1, changes)).rejects.toMatchObject({ code });
});

// An RSVP belongs to a document, so `expectedIndexes` shows which dates keep theirs. -1 is a new one.
test.each<[string, Partial<EventFields>, string, number[]]>([
  ['another weekday', createSchedule('01-09'), '01-01 01-09 01-16 01-23 01-30', [0, 1, 2, 3, 4]],
  [
    'a later end',
    createRecurrence('weekly', '02-05'),
    '01-01 01-08 01-15 01-22 01-29 02-05',
    [0, 1, 2, 3, 4, -1],
  ],
  ['an earlier end', createRecurrence('weekly', '01-21'), '01-01 01-08 01-15', [0, 1, 2]],
  ['another frequency', createRecurrence('biweekly', '01-29'), '01-01 01-08 01-22', [0, 1, 3]],
  ['no recurrence', { recurrence: null }, '01-01 01-08', [0, 1]],
])('%s from the second occurrence', async (_name, changes, expectedDates, expectedIndexes) => {
  const edited = await editSeries(events, 1, changes);
  expect(listDates(edited)).toBe(expectedDates);
  expect(edited.map(({ id }) => events.findIndex((event) => event.id === id))).toEqual(
    expectedIndexes,
  );

  const repeated = await editSeries(edited, 1, changes);
  expect(repeated.map(({ id, series }) => [id, series])).toEqual(
    edited.map(({ id, series }) => [id, series]),
  );
  expect(listDates(await editSeries(edited, 0, { title: 'Renamed' }))).toBe(expectedDates);
});

test('a new pattern splits the series, and a new end does not', async () => {
  const listUntilDates = (edited: OrganizationEvent[]) =>
    uniq(edited.map(({ series }) => series?.recurrence.untilDate));
  expect(listUntilDates(await editSeries(events, 2, createSchedule('01-16')))).toEqual([
    '2030-01-08',
    '2030-01-30',
  ]);
  expect(listUntilDates(await editSeries(events, 2, createRecurrence('weekly', '03-01')))).toEqual([
    '2030-03-01',
  ]);
});

test('between monthly patterns, each month keeps its occurrence', async () => {
  const monthly = await buildSeries({
    ...createSchedule('01-01'),
    ...createRecurrence('monthlyByDate', '03-01'),
  });
  const edited = await editSeries(monthly, 0, createRecurrence('monthlyByWeekday', '03-01'));
  expect(listDates(edited)).toBe('01-01 02-05 03-05');
  expect(edited.map(({ id }) => id)).toEqual(monthly.map(({ id }) => id));
});

test('an edit of the following keeps the other changes of a single occurrence, and a cancellation', async () => {
  const exception = {
    ...createSchedule('01-17', '20:00'),
    location: 'Garden',
    attachments: [buildFile('agenda')],
  };
  events = await editSeries(events, 2, exception, 'single');
  events[3]!.cancelledAt = 1;
  const edited = await editSeries(events, 1, { title: 'Choir', attachments: [buildFile('map')] });

  expect(edited.map(({ title }) => title === 'Choir')).toEqual([false, true, true, false, true]);
  expect(toEventFields(edited[2]!)).toMatchObject({
    ...exception,
    attachments: [{ fileName: 'agenda' }, { fileName: 'map' }],
  });
  expect(edited[3]).toBe(events[3]);
});

test('a file that a later occurrence cannot take rejects the edit', async () => {
  const attachments = range(ATTACHMENT_LIMITS.event.file).map((index) => buildFile(`${index}`));
  events = await editSeries(events, 2, { attachments }, 'single');
  await expect(editSeries(events, 0, { attachments: [buildFile('map')] })).rejects.toMatchObject({
    code: 'occurrence_too_many_files',
  });
});

test('a search finds the next occurrence, and each one that differs from it', async () => {
  events = await editSeries(events, 4, { location: 'Garden' }, 'single');
  expect(createEventSearch(events, events[0]!.endsAt)('annual')).toEqual([events[1], events[4]]);
});

test('the last occurrence alone can move past the end of its series', async () => {
  expect(listDates(await editSeries(events, 4, createSchedule('02-14'), 'single'))).toBe(
    '01-01 01-08 01-15 01-22 02-14',
  );
});
