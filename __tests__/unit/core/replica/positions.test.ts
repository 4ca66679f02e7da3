import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  addRange,
  comparePositions,
  FULL_RANGE,
  isInRange,
  MAX_ID,
  selectRange,
  truncateRanges,
  type Position,
  type Range,
} from '../../../../src/services/storage/positions';

const POSITIONS = range(8).flatMap((time) => ['B', 'a', MAX_ID].map((id): Position => [time, id]));

const positionArbitrary = fc.constantFrom(...POSITIONS);
const rangesArbitrary = fc.array(
  fc.tuple(positionArbitrary, positionArbitrary).map((ends) => {
    const [older, newer] = ends.sort(comparePositions);
    return { older, newer };
  }),
);

const countCoverage = (ranges: Range[]) =>
  POSITIONS.map((position) => ranges.filter((other) => isInRange(position, other)).length);

test('positions are ordered by time, then by the code units of the id', () => {
  const positions = [FULL_RANGE.older, ...POSITIONS, FULL_RANGE.newer];
  expect(positions.toReversed().sort(comparePositions)).toEqual(positions);
});

test('selectRange includes both ends and returns the newest document first', () => {
  const documents = ['a', 'b', 'c', 'd'].map((id, index) => ({ id, endsAt: index < 3 ? 2 : 1 }));
  const selectIds = (timeField: string | null, selectedRange: Range) =>
    selectRange(documents, timeField, selectedRange).map(({ id }) => id);
  expect(selectIds('endsAt', { older: [1, 'd'], newer: [2, 'b'] })).toEqual(['b', 'a', 'd']);
  expect(selectIds(null, FULL_RANGE)).toEqual(['d', 'c', 'b', 'a']);
});

test('addRange covers each added position once, and no other', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      expect(countCoverage(ranges.reduce(addRange, []))).toEqual(
        countCoverage(ranges).map(Math.sign),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('truncateRanges keeps exactly the positions from the start on', () => {
  fc.assert(
    fc.property(rangesArbitrary, positionArbitrary, (ranges, start) => {
      expect(countCoverage(truncateRanges(ranges, start))).toEqual(
        countCoverage(ranges).fill(0, 0, POSITIONS.indexOf(start)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
