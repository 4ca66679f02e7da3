import { sortBy } from 'es-toolkit';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { formatRosterCsv } from './formatRosterCsv';
import { readRoster } from './rosterQueries';

export async function exportRoster(
  context: FunctionsContext,
  { caller }: CallableInvocation<'exportRoster'>,
): Promise<{ text: string }> {
  const entries = await readRoster(context.firestore);
  const batch = context.firestore.batch();
  const action = 'roster_exported';
  writeAuditEntry(context, batch, { groupId: null, actorId: caller.id, action, targetId: null });
  await batch.commit();
  return { text: formatRosterCsv(sortBy(entries, ['email'])) };
}
