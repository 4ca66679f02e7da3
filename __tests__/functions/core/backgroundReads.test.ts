import { DAY_MS, MINUTE_MS } from '@clubroom/domain';
import { omit, range } from 'es-toolkit';
import { runDueJobs } from '../../../functions/src/core/runDueJobs';
import { updateMemberships } from '../../../functions/src/lifecycle/renewals';
import { markCurrentMemberships } from '../../../functions/src/migrations/markCurrentMemberships';
import { runMigration } from '../../../functions/src/migrations/runMigration';
import { scheduledJobs } from '../../../functions/src/scheduledJobs';
import { buildAccount } from '../../builders/account';
import { buildRosterFields } from '../../builders/rosterEntry';
import { measureUsage, TOOLING_CALLER, writeDocuments } from '../../support/admin';
import { createEmptyOrganization } from '../../support/emptyOrganization';

const DOCUMENT_COUNT = 20;

const countReads = async (operation: () => Promise<unknown>) =>
  (await measureUsage([TOOLING_CALLER], operation)).readCount;

function buildOverdueEntry(overrides = {}) {
  const fields = buildRosterFields({ memberUntil: '2020-01-01' });
  return { ...fields, memberId: null, updatedAt: new Date(), ...overrides };
}

async function createLapsingOrganization() {
  const organization = await createEmptyOrganization();
  await organization.admin.call('saveRenewalSettings', { gracePeriodDays: 7 });
  return organization;
}

test('the schedule rereads neither held news nor ended memberships', async () => {
  const { context } = await createLapsingOrganization();
  const countRunReads = (nowMs: number) =>
    countReads(() => runDueJobs(context, omit(scheduledJobs, ['checkStorage']), nowMs));
  const mondayMs = Date.UTC(2026, 0, 5);
  await countRunReads(mondayMs);
  const dailyReadCount = await countRunReads(mondayMs + DAY_MS);
  await writeDocuments(
    range(DOCUMENT_COUNT).flatMap((index) => [
      [`scheduledNews/${index}`, { publishAt: new Date(0), holdReason: 'mailDisabled' }],
      [`rosterEntries/${index}`, buildOverdueEntry({ endReason: 'lapsed' })],
    ]),
    context.firestore,
  );

  expect(await countRunReads(mondayMs + 2 * DAY_MS)).toBe(dailyReadCount);
  const idleReadCount = await countRunReads(mondayMs + 2 * DAY_MS + 10 * MINUTE_MS);
  expect(idleReadCount).toBeGreaterThan(0);
  expect(idleReadCount).toBeLessThanOrEqual(30);
});

test('a saved entry lapses, as does a migrated one that was stored without endReason', async () => {
  const { context, admin } = await createLapsingOrganization();
  const fields = buildRosterFields({ memberUntil: '2020-01-01' });
  await admin.call('saveRosterEntry', { ...fields, entryId: null });
  await context.firestore.doc('rosterEntries/migrated').set(buildOverdueEntry());
  expect(await runMigration(context.firestore, [markCurrentMemberships])).toBe(1);

  await updateMemberships(context);
  const entries = await admin.call('listRosterEntries', {});
  expect(entries.filter(({ endReason }) => endReason === 'lapsed')).toHaveLength(2);
});

test('an import preview reads only the suppressed identities of its unlisted rows', async () => {
  const { context, admin } = await createEmptyOrganization();
  const file = { text: `E-mail\n${admin.email}\nada@example.org`, dateOrder: null };
  const countPreviewReads = () => countReads(() => admin.call('previewRosterImport', file));
  const initialReadCount = await countPreviewReads();
  await writeDocuments(
    range(DOCUMENT_COUNT).map((index) => [`suppressedIdentities/${index}`, { reason: 'deleted' }]),
    context.firestore,
  );
  expect(await countPreviewReads()).toBe(initialReadCount);
});

test('groups in common cost one read per member, at any number of groups', async () => {
  const { context, admin } = await createEmptyOrganization();
  const groupIds = range(60).map(String);
  const account = buildAccount({ groupIds });
  await context.firestore.doc(`accounts/${admin.id}`).update({ groupIds });
  await context.firestore.doc(`accounts/${account.id}`).set(account);

  const readCount = await countReads(async () =>
    expect(await admin.call('countSharedGroups', { memberIds: [account.id] })).toEqual({
      [account.id]: groupIds.length,
    }),
  );
  expect(readCount).toBe(2);
});
