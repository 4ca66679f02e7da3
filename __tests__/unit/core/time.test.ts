import { toEpochMs, toTimestampParts } from '@clubroom/domain';
import fc from 'fast-check';

test('epoch ms keep every microsecond of a timestamp, also through JSON', () => {
  const year2200Seconds = Date.UTC(2200, 0) / 1000;
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: year2200Seconds }),
      fc.nat(999_999),
      (seconds, microseconds) => {
        const parts = { seconds, nanoseconds: microseconds * 1000 };
        expect(toTimestampParts(JSON.parse(JSON.stringify(toEpochMs(parts))))).toEqual(parts);
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});
