import { MAX_EVENT_DATE, MIN_EVENT_DATE, timezoneDatabase } from '@clubroom/domain';

let fullDatabase: typeof timezoneDatabase;
// Both entries of the package load their data into the same module instance.
jest.isolateModules(() => {
  fullDatabase = jest.requireActual('moment-timezone').tz;
});

test('the data has the version, zones and countries of moment-timezone (npm run generate:timezones)', () => {
  const listContent = (tz: typeof timezoneDatabase) => [
    tz.dataVersion,
    tz.names(),
    tz.countries().map((country) => tz.zonesForCountry(country)),
  ];
  expect(timezoneDatabase).not.toBe(fullDatabase);
  expect(listContent(timezoneDatabase)).toEqual(listContent(fullDatabase));
});

test('every zone has the right offset on both sides of each transition within the event date limits', () => {
  const [minMs, maxMs] = [Date.parse(MIN_EVENT_DATE), Date.parse(MAX_EVENT_DATE)];
  for (const name of fullDatabase.names()) {
    const [zone, expectedZone] = [timezoneDatabase.zone(name)!, fullDatabase.zone(name)!];
    const transitions = expectedZone.untils.filter((until) => until > minMs && until < maxMs);
    const instants = [minMs, ...transitions, maxMs].flatMap((epochMs) => [epochMs - 1, epochMs]);
    expect([name, instants.map((epochMs) => zone.utcOffset(epochMs))]).toEqual([
      name,
      instants.map((epochMs) => expectedZone.utcOffset(epochMs)),
    ]);
  }
});
