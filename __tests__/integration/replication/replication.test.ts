import { MINUTE_MS } from '@clubroom/domain';
import { zip } from 'es-toolkit';
import fc from 'fast-check';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { adminFirestore, runWithoutTriggers } from '../../support/admin';
import { deleteAllEvents } from '../../support/events';
import { waitUntil } from '../../support/waitUntil';
import { createScenario, type Scenario } from './createScenario';
import { createDeviceActions } from './deviceActions';
import { createListCases, type ListCase } from './listCases';
import { createServerActions } from './serverActions';
import { TestDevice } from './TestDevice';

const SEEDS = (process.env.SIMULATION_SEED ?? '1,2').split(',').map(Number);
const STEPS_PER_COMPARISON = 12;

jest.setTimeout(5 * MINUTE_MS);

let scenarios: Scenario[];
let device: TestDevice;

/** The Feed includes the news of earlier files, which need not be well-formed. */
async function deleteAllNews() {
  const { docs } = await adminFirestore.collection('posts').where('groupId', '==', null).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

beforeAll(async () => {
  scenarios = await runWithoutTriggers(async () => {
    await Promise.all([deleteAllEvents(), deleteAllNews()]);
    return Promise.all(SEEDS.map(createScenario));
  });
  await waitForTriggers();
});

afterEach(() => device.stopApp());

/** The list must be a gapless part of the server's, which reaches every end that it claims. */
async function expectListToMatchServer(list: ListCase, scenario: Scenario) {
  const serverItems = await list.readExpected(await scenario.readAccount());
  const { value, isStale, error } = device.getListState(list);
  if (serverItems === null)
    return expect({ value, error }).toEqual({ error: { code: 'permission_denied' } });
  expect({ isStale, error }).toEqual({ isStale: false, error: null });
  const { items = value, hasOlder, hasNewer } = value;
  const start = hasNewer ? serverItems.findIndex(({ id }) => id === items[0].id) : 0;
  expect(items).toEqual(serverItems.slice(start, hasOlder ? start + items.length : undefined));
}

async function compareLists(scenario: Scenario, stepNames: string[]) {
  if (!device.isOnline) device.setOnline(true);
  for (const list of device.openLists) {
    await waitUntil(() => expectListToMatchServer(list, scenario)).catch((error: Error) => {
      const listName = `${list.name}(${JSON.stringify(list.argument)})`;
      throw new Error(`${listName} differs after ${stepNames.join(', ')}: ${error.message}`);
    });
  }
}

test.each(SEEDS)(
  'after random writes, removals, evictions and restarts, the lists equal the server’s (seed %i)',
  async (seed) => {
    const scenario = scenarios[SEEDS.indexOf(seed)];
    const lists = createListCases(scenario);
    device = new TestDevice(scenario.member);
    const actions = {
      ...createServerActions(scenario),
      ...createDeviceActions(scenario, device, lists),
    };
    // Each action runs twice, in a random order.
    const names = Object.keys(actions).flatMap((name) => [name, name]);
    const length = { minLength: names.length, maxLength: names.length };
    const [[stepNames, values]] = fc.sample(
      fc.tuple(fc.shuffledSubarray(names, length), fc.array(fc.nat(), length)),
      { seed, numRuns: 1, unbiased: true },
    );

    await device.restartApp();
    for (const list of lists) device.openList(list);
    await compareLists(scenario, []);
    device.loadPages();
    for (const [index, [name, value]] of zip(stepNames, values).entries()) {
      await actions[name](value);
      if ((index + 1) % STEPS_PER_COMPARISON === 0)
        await compareLists(scenario, stepNames.slice(0, index + 1));
    }

    for (const list of lists) device.openList(list);
    for (const shouldRestart of [false, true]) {
      if (shouldRestart) await device.restartApp();
      await compareLists(scenario, stepNames);
      await waitUntil(() => !device.loadPages());
      await compareLists(scenario, stepNames);
    }
  },
);
