import { DAY_MS } from '@clubroom/domain';
import { keyBy, range } from 'es-toolkit';
import { runDueJobs } from '../../../functions/src/core/runDueJobs';
import { getSystemStatus } from '../../../functions/src/health/getSystemStatus';
import { monitorServices } from '../../../functions/src/health/monitorServices';
import { scheduledJobs } from '../../../functions/src/scheduledJobs';
import { triggerlessContext as context } from '../../support/triggerlessContext';

const { firestore } = context;
const readStatuses = async () => keyBy(await getSystemStatus(context, {}), ({ name }) => name);

beforeEach(() => firestore.recursiveDelete(firestore.collection('serviceStatuses')));

test('mail is unused, then failing, then working, and an unchanged outcome costs no write', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('refused')).mockResolvedValue(undefined);
  const { mailSender } = monitorServices(firestore, { mailSender: { send } });
  expect((await readStatuses()).mail).toEqual({
    name: 'mail',
    state: 'unused',
    succeededAt: null,
    failedAt: null,
  });

  await expect(mailSender.send({})).rejects.toThrow('refused');
  expect((await readStatuses()).mail).toMatchObject({ state: 'failing', succeededAt: null });

  await mailSender.send({});
  const { mail } = await readStatuses();
  expect(mail).toMatchObject({ state: 'working', failedAt: expect.any(Number) });
  await Promise.all(range(5).map(() => mailSender.send({})));
  expect((await readStatuses()).mail).toEqual(mail);
});

test('a failed connection counts as failing, and a working one does not count as sent mail', async () => {
  const verifyConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue(undefined);
  const { mailSender } = monitorServices(firestore, { mailSender: { verifyConnection } });
  await expect(mailSender.verifyConnection()).rejects.toThrow('timeout');
  await mailSender.verifyConnection();
  expect((await readStatuses()).mail.state).toBe('failing');
});

test.each([
  [{ failedTokens: ['token'], invalidTokens: [] }, 'failing'],
  [{ failedTokens: [], invalidTokens: ['token'] }, 'working'],
])('the push result %j counts as %s', async (result, state) => {
  const { pushSender } = monitorServices(firestore, { pushSender: { send: async () => result } });
  expect(await pushSender.send([])).toEqual(result);
  expect((await readStatuses()).push.state).toBe(state);
});

test('the storage check is working after a run, and overdue once the schedule stops', async () => {
  const jobs = { checkStorage: scheduledJobs.checkStorage };
  await runDueJobs(context, jobs, Date.now() - DAY_MS);
  expect((await readStatuses()).checkStorage.state).toBe('overdue');
  await runDueJobs(context, jobs, Date.now());
  expect((await readStatuses()).checkStorage.state).toBe('working');
  expect(await context.objectStorage.listObjectKeys('healthChecks/')).toEqual([]);
});
