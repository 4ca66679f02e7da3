import { DAY_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readCache } from '../../../functions/src/core/queryCaches';
import { indexSuspendedAccounts } from '../../../functions/src/migrations/indexSuspendedAccounts';
import { runMigration } from '../../../functions/src/migrations/runMigration';
import { deleteRosterIdentity } from '../../../functions/src/roster/rosterIdentities';
import { ROSTER_CACHE_KEY } from '../../../functions/src/roster/rosterQueries';
import { buildAccount } from '../../builders/account';
import { buildRosterFields } from '../../builders/rosterEntry';
import { measureUsage, TOOLING_CALLER, writeDocuments } from '../../support/admin';
import { createEmptyOrganization } from '../../support/emptyOrganization';

const ENTRY_COUNT = 40;

const buildEntries = () =>
  range(ENTRY_COUNT).map(() => ({ ...buildRosterFields(), id: randomUUID() }));

/** Stores entries that are old enough to be cached, and builds the cache. */
async function createCachedRoster() {
  const organization = await createEmptyOrganization();
  const { context, admin } = organization;
  const [invited, lapsed] = [buildEntries(), buildEntries()];
  const updatedAt = new Date(Date.now() - DAY_MS);
  const endReason = 'lapsed';
  await writeDocuments(
    [
      ...invited.map(({ id, ...fields }) => [
        `rosterEntries/${id}`,
        { ...fields, memberId: null, invitedAt: updatedAt, updatedAt },
      ]),
      ...lapsed.flatMap(({ id, ...fields }) => [
        [`rosterEntries/${id}`, { ...fields, memberId: id, endReason, updatedAt }],
        [
          `accounts/${id}`,
          {
            ...buildAccount({ email: fields.email, status: 'suspended', endReason }),
            accessChangedAt: updatedAt,
          },
        ],
      ]),
    ] as Parameters<typeof writeDocuments>[0],
    context.firestore,
  );
  const listEntries = () => admin.call('listRosterEntries', {});
  const findEntry = async (id: string) => (await listEntries()).find((entry) => entry.id === id);
  const entries = await listEntries();
  return { ...organization, invited, lapsed, entries, listEntries, findEntry };
}

test('the list, the export and the import preview read no unchanged entry', async () => {
  const { admin, entries, listEntries } = await createCachedRoster();
  expect(entries).toHaveLength(2 * ENTRY_COUNT + 1);
  for (const operation of [
    async () => expect(await listEntries()).toEqual(entries),
    () => admin.call('exportRoster', {}),
    () => admin.call('previewRosterImport', { text: `E-mail\n${admin.email}`, dateOrder: null }),
  ])
    expect((await measureUsage([TOOLING_CALLER], operation)).readCount).toBeLessThanOrEqual(15);
});

test('a sign-in, an edit and a removal show in the next list', async () => {
  const { admin, invited, signIn, findEntry } = await createCachedRoster();
  const [joined, edited, removed] = invited;

  const { id: memberId } = await signIn(joined!.email);
  await admin.call('saveRosterEntry', { ...edited!, entryId: edited!.id, name: 'Renamed' });
  await admin.call('removeRosterEntries', { entryIds: [removed!.id] });

  expect(await findEntry(joined!.id)).toMatchObject({ memberId });
  expect(await findEntry(edited!.id)).toMatchObject({ name: 'Renamed' });
  expect(await findEntry(removed!.id)).toBeUndefined();
});

test('each change of a cached account shows in the next list', async () => {
  const { admin, lapsed, findEntry } = await createCachedRoster();
  const { id } = lapsed[0]!;

  await admin.call('suspendMembers', { memberIds: [id] });
  expect(await findEntry(id)).toMatchObject({ isSuspended: true });
  await admin.call('reinstateMember', { memberId: id });
  expect(await findEntry(id)).toMatchObject({ isSuspended: false, endReason: 'lapsed' });
  await admin.call('restoreMemberships', { entryIds: [id] });
  expect(await findEntry(id)).toMatchObject({ isSuspended: false, endReason: null });
});

test('a suspension that was stored without accessChangedAt shows after the migration', async () => {
  const { context, lapsed, findEntry } = await createCachedRoster();
  const { id } = lapsed[0]!;
  await context.firestore.doc(`accounts/${id}`).set(buildAccount({ status: 'suspended' }));

  expect(await runMigration(context.firestore, [indexSuspendedAccounts])).toBe(1);
  expect(await findEntry(id)).toMatchObject({ isSuspended: true });
});

test('a deletion removes an entry that was cached before its first sign-in', async () => {
  const { context, invited, signIn } = await createCachedRoster();
  const readCachedText = async () =>
    JSON.stringify(
      await readCache(context.firestore, { cacheKey: ROSTER_CACHE_KEY, groupId: null }),
    );
  const member = await signIn(invited[0]!.email);
  expect(await readCachedText()).toContain(member.email);

  await deleteRosterIdentity(context, member);
  expect(await readCachedText()).not.toContain(member.email);
});
