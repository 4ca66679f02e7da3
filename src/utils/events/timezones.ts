import { createSearchIndex, createZonedMoment, timezoneDatabase } from '@clubroom/domain';
import { rawTimeZones } from '@vvo/tzdb';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { once } from 'es-toolkit/function/once';

interface TimezoneOption {
  timezone: string;
  /** The city of `timezone` that matched the query. */
  city: string;
}

/** "America/New_York" becomes "New York". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "America/New York (UTC-04:00)", with the offset that applies at `epochMs`. */
export function formatTimezone(timezone: string, epochMs: number): string {
  return `${timezone.replaceAll('_', ' ')} (${createZonedMoment(epochMs, timezone).format('[UTC]Z')})`;
}

/** Lists zones by country, which omits legacy aliases such as `US/Eastern`. */
const listTimezones = once(() => {
  const timezones = timezoneDatabase
    .countries()
    .flatMap((country) => timezoneDatabase.zonesForCountry(country));
  return sortBy(uniq([...timezones, 'UTC']).map(createOption), ['city']);
});

function createOption(timezone: string): TimezoneOption {
  return { timezone, city: getTimezoneCity(timezone) };
}

/** Has an item for each main city. Among equal matches, a zone that stands for more zones is first. */
const getTimezoneIndex = once(() => {
  const regionByTimezone = new Map([
    ...rawTimeZones.flatMap((region) => region.group.map((name) => [name, region] as const)),
    ...rawTimeZones.map((region) => [region.name, region] as const),
  ]);
  const items = listTimezones().flatMap(({ timezone, city: ownCity }) => {
    const region = regionByTimezone.get(timezone);
    const { mainCities = [], group = [] } = region?.name === timezone ? region : {};
    const { countryName, alternativeName, abbreviation, dstAbbreviation } = region ?? {};
    const keywords = [
      countryName,
      alternativeName,
      abbreviation,
      dstAbbreviation,
      timezone,
      ...group,
    ];
    return uniq([ownCity, ...mainCities]).map((city) => ({
      timezone,
      city,
      text: [city, ...keywords].join(' '),
      rank: -group.length,
    }));
  });
  return createSearchIndex(sortBy(items, ['rank']), ({ text }) => text);
});

/** Without a `query`, `selectedTimezone` and the device's zone come first. */
export function searchTimezones(query: string, selectedTimezone: string): TimezoneOption[] {
  const options = query.trim()
    ? getTimezoneIndex().search(query)
    : [...[selectedTimezone, timezoneDatabase.guess()].map(createOption), ...listTimezones()];
  return uniqBy(options, ({ timezone }) => timezone);
}

/** The rules cannot check that a zone exists. */
export function isKnownTimezone(timezone: string | null): timezone is string {
  return timezone !== null && timezoneDatabase.zone(timezone) !== null;
}
