import { createSearchIndex, createZonedMoment, timezoneDatabase } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { once } from 'es-toolkit/function/once';

/** "America/New_York" becomes "New York". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "America/New York (UTC-04:00)", with the offset that applies at `epochMs`. */
export function formatTimezone(timezone: string, epochMs: number): string {
  return `${timezone.replaceAll('_', ' ')} (${createZonedMoment(epochMs, timezone).format('[UTC]Z')})`;
}

/** Lists zones by country, which omits legacy aliases such as `US/Eastern`. */
const getTimezoneIndex = once(() => {
  const names = timezoneDatabase
    .countries()
    .flatMap((country) => timezoneDatabase.zonesForCountry(country));
  const zones = uniq([...names, 'UTC']).map((name) => ({ name, city: getTimezoneCity(name) }));
  return createSearchIndex(sortBy(zones, ['city']), ({ name, city }) => `${city} ${name}`);
});

/** Without a `query`, `selectedTimezone` and the device's zone come first. */
export function searchTimezones(query: string, selectedTimezone: string): string[] {
  const matches = getTimezoneIndex()
    .search(query)
    .map(({ name }) => name);
  return query.trim() ? matches : uniq([selectedTimezone, timezoneDatabase.guess(), ...matches]);
}
