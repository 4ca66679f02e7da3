import {
  toEventFields,
  toEventPeriod,
  type EventFields,
  type OrganizationEvent,
  type SeriesScope,
} from '@clubroom/domain';
import { omit, partition, sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { planSeries } from '../../functions/src/events/series/planSeries';
import type { SeriesEvent } from '../../functions/src/events/series/storedSeries';
import { buildEvent, buildEventFields } from './event';

/** Applies to `events` the plan for saving `changes` to the one at `index`, or to a new one. */
export async function editSeries(
  events: OrganizationEvent[],
  index: number,
  changes: Partial<EventFields>,
  scope: SeriesScope = 'following',
) {
  const stored = events[index] ?? null;
  const fields = { ...(stored ? toEventFields(stored) : buildEventFields()), ...changes };
  const [earlier, later] = partition(
    events.filter(
      (event): event is SeriesEvent =>
        event !== stored && !!event.series && event.series.id === stored?.series?.id,
    ),
    ({ series }) => series.date < stored!.series!.date,
  );
  const plan = await planSeries({ id: stored?.id ?? randomUUID(), stored, fields }, scope, {
    earlier,
    later,
  });
  const eventsById = new Map(events.map((event) => [event.id, event]));
  for (const { id } of plan.removals) eventsById.delete(id);
  for (const { id, series } of plan.links) eventsById.set(id, { ...eventsById.get(id)!, series });
  for (const { id, series, fields } of plan.saves) {
    const details = omit(fields, ['start', 'end', 'recurrence']);
    eventsById.set(id, buildEvent({ ...details, ...toEventPeriod(fields), id, series }));
  }
  return sortBy([...eventsById.values()], ['startsAt']);
}

export function buildSeries(overrides: Partial<EventFields>) {
  return editSeries([], 0, overrides);
}
