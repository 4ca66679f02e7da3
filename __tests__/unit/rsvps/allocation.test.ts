import { allocateSeats, createSeatRequest, type Allocation } from '@clubroom/domain';
import { SimpleFaker } from '@faker-js/faker';
import { range, sumBy } from 'es-toolkit';

/** Sets the seats that a member requests, or 0 to decline. `capacity` sets the capacity. */
type Step = [name: string, count: number];

function applySteps(initialCapacity: number, steps: Step[]) {
  let capacity = initialCapacity;
  let allocations: Allocation[] = [];
  for (const [answeredAt, [memberId, count]] of steps.entries()) {
    const requests: Parameters<typeof allocateSeats>[0] = allocations.filter(
      (other) => other.memberId !== memberId,
    );
    if (memberId === 'capacity') {
      capacity = count;
    } else if (count > 0) {
      const rsvp = {
        id: '',
        eventId: '',
        memberId,
        guestCount: count - 1,
        answeredAt,
        updatedAt: answeredAt,
      };
      const stored = allocations.find((other) => other.memberId === memberId);
      requests.push(createSeatRequest({ ...rsvp, status: 'going' }, stored));
    }
    allocations = allocateSeats(requests, capacity);
  }
  return allocations;
}

const parseSteps = (text: string) =>
  text.split(' ').map((step): Step => [step.slice(0, -1), Number(step.at(-1))]);

test.each([
  ['seats go in order', 'c1 b1 a1 d1 e1', 'c1 b1 a1', 'd e'],
  ['a party is not split, and a smaller one passes it', 'a2 b2 c1', 'a2 c1', 'b'],
  ['a freed seat goes to the next who fits', 'a2 b1 c2 d1 e1 b0', 'a2 d1', 'c e'],
  ['a passed party displaces nobody', 'a2 b3 c1 a0', 'c1', 'b'],
  ['a removed guest frees a seat', 'a3 b1 a2', 'a2 b1', ''],
  ['added guests queue last, and their member stays seated', 'a1 b1 c1 d1 a2 b0', 'c1 d1 a1', 'a'],
  ['a repeated write keeps its position', 'a3 b1 c1 b1 a3', 'a3', 'b c'],
  ['declining forfeits the position', 'a3 b1 c1 b0 b1', 'a3', 'c b'],
  ['a lower capacity waitlists the latest first', 'a1 b1 c1 d1 capacity1', 'a1', 'b c d'],
  ['an added guest does not move a member behind later ones', 'a1 b1 a2 capacity2', 'a2', 'b'],
  ['restoring the capacity restores the seats', 'a1 b1 c1 d1 capacity1 capacity3', 'a1 b1 c1', 'd'],
])('%s', (_, steps, expectedSeats, expectedWaitlist) => {
  const allocations = applySteps(3, parseSteps(steps));
  expect({
    seats: allocations
      .flatMap(({ memberId, seatCount }) => (seatCount ? memberId + seatCount : []))
      .join(' '),
    waitlist: allocations
      .flatMap(({ memberId, waitlistPosition }) => (waitlistPosition ? memberId : []))
      .join(' '),
  }).toEqual({ seats: expectedSeats, waitlist: expectedWaitlist });
});

test('random changes never overbook, leave no fitting request waiting, and are stable', () => {
  const faker = new SimpleFaker();
  faker.seed(22);
  for (const stepCount of range(1, 200)) {
    const capacity = faker.number.int({ min: 1, max: 15 });
    const steps = range(stepCount).map((): Step => [
      `member${faker.number.int(12)}`,
      faker.number.int(4),
    ]);
    const allocations = applySteps(capacity, steps);
    const freeCount = capacity - sumBy(allocations, ({ seatCount }) => seatCount);
    const waitlist = allocations.filter(
      ({ seatCount, requestedCount }) => seatCount < requestedCount,
    );

    expect(freeCount).toBeGreaterThanOrEqual(0);
    expect(
      waitlist.filter(({ seatCount, requestedCount }) => requestedCount - seatCount <= freeCount),
    ).toEqual([]);
    expect(waitlist.map(({ waitlistPosition }) => waitlistPosition)).toEqual(
      range(1, waitlist.length + 1),
    );
    expect(allocateSeats(faker.helpers.shuffle(allocations), capacity)).toEqual(allocations);
  }
});
