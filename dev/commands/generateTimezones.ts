import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { writeFile } from 'node:fs/promises';
import { runCommand } from '../cli/runCommand';

const OUTPUT_PATH = 'domain/src/events/timezoneData.json';
/** One year beyond the event date limits. Importing those would load the previous output. */
const [FIRST_YEAR, LAST_YEAR] = [1999, 2100];

runCommand(() => {
  const { tz } = moment;
  const fullData = {
    version: tz.dataVersion,
    zones: tz.names().flatMap((name) => tz.zone(name) ?? []),
    links: [],
    countries: tz.countries().map((name) => ({ name, zones: tz.zonesForCountry(name) })),
  };
  const data = tz.filterLinkPack(fullData, FIRST_YEAR, LAST_YEAR);
  return writeFile(OUTPUT_PATH, `${JSON.stringify(data, null, 2)}\n`);
});
