import { MAX_EVENT_DATE, MIN_EVENT_DATE, zonedMoment } from '@clubroom/domain';

let fullZonedMoment: typeof zonedMoment;
// Both entries of the package load their data into the same module instance.
jest.isolateModules(() => {
  fullZonedMoment = jest.requireActual('moment-timezone').tz;
});

test('the data has the version, zones and countries of moment-timezone (npm run generate:timezones)', () => {
  const listContent = (tz: typeof zonedMoment) => [
    tz.dataVersion,
    tz.names(),
    tz.countries().map((country) => tz.zonesForCountry(country)),
  ];
  expect(zonedMoment).not.toBe(fullZonedMoment);
  expect(listContent(zonedMoment)).toEqual(listContent(fullZonedMoment));
});

test('every zone has the right offset on both sides of each transition within the event date limits', () => {
  const [minMs, maxMs] = [Date.parse(MIN_EVENT_DATE), Date.parse(MAX_EVENT_DATE)];
  for (const name of fullZonedMoment.names()) {
    const [zone, expectedZone] = [zonedMoment.zone(name)!, fullZonedMoment.zone(name)!];
    const transitions = expectedZone.untils.filter((until) => until > minMs && until < maxMs);
    const instants = [minMs, ...transitions, maxMs].flatMap((epochMs) => [epochMs - 1, epochMs]);
    expect([name, instants.map((epochMs) => zone.utcOffset(epochMs))]).toEqual([
      name,
      instants.map((epochMs) => expectedZone.utcOffset(epochMs)),
    ]);
  }
});
