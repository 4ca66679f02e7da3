import {
  inferEndReason,
  MAX_BULK_MEMBER_COUNT,
  type EndReason,
  type RosterFile,
  type RosterListEntry,
  type RosterPreview,
  type SuccessorChoice,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';
import { lifecycleApi } from '../../../api/lifecycle.api';
import { rosterApi } from '../../../api/roster.api';
import { useSubscription } from '../../../hooks/useSubscription';

export interface ImportProgress {
  step: 'importing' | 'deactivating';
  completedCount: number;
  totalCount: number;
}

export type ImportCounts = Record<`${'added' | 'changed' | 'ended' | 'removed'}Count`, number>;

export interface DepartingEntry extends RosterListEntry {
  outcome: EndReason | 'removed';
}

interface ImportState {
  progress?: ImportProgress;
  counts?: ImportCounts;
  error?: unknown;
}

type ImportRunner = (
  file: RosterFile,
  deactivatedEntries: DepartingEntry[],
  successors: SuccessorChoice[],
) => Promise<void>;

/** A person who left without an account has nothing to restore, so their entry is removed. */
export function listDepartingEntries(
  { absentEntries, omissions }: RosterPreview,
  selectedIds: ReadonlySet<string>,
): DepartingEntry[] {
  const statusByEmail = new Map(
    omissions
      .filter(({ code }) => code === 'excluded_status')
      .map(({ email, value }) => [email, value]),
  );
  return absentEntries
    .filter(({ id }) => selectedIds.has(id))
    .map((entry) => {
      const reason = inferEndReason(statusByEmail.get(entry.email) ?? '');
      return {
        ...entry,
        outcome: reason === 'left' && entry.memberId === null ? 'removed' : reason,
      };
    });
}

/** Imports a file, then applies the outcome of each of `deactivatedEntries`. */
export function useRosterImport(): ImportState & { startImport: ImportRunner } {
  const [state, setState] = useState<ImportState>({});
  const [importRoster, { isLoading }] = rosterApi.useImportRosterMutation();
  const [endMemberships] = lifecycleApi.useEndMembershipsMutation();
  const [removeRosterEntries] = rosterApi.useRemoveRosterEntriesMutation();
  const serverProgress = useSubscription(
    rosterApi.endpoints.getRosterImportProgress,
    isLoading ? undefined : skipToken,
  ).value;

  const runImport: ImportRunner = async (file, deactivatedEntries, successors) => {
    setState({ progress: { step: 'importing', completedCount: 0, totalCount: 0 } });
    const counts = { ...(await importRoster(file).unwrap()), endedCount: 0, removedCount: 0 };
    for (const entries of chunk(deactivatedEntries, MAX_BULK_MEMBER_COUNT)) {
      const completedCount = counts.endedCount + counts.removedCount;
      const totalCount = deactivatedEntries.length;
      setState({ progress: { step: 'deactivating', completedCount, totalCount } });
      for (const outcome of uniq(entries.map((entry) => entry.outcome))) {
        const entryIds = entries.filter((entry) => entry.outcome === outcome).map(({ id }) => id);
        if (outcome === 'removed') await removeRosterEntries({ entryIds }).unwrap();
        else await endMemberships({ entryIds, endReason: outcome, successors }).unwrap();
        counts[outcome === 'removed' ? 'removedCount' : 'endedCount'] += entryIds.length;
      }
    }
    setState({ counts });
  };

  return {
    ...state,
    progress: state.progress && { ...state.progress, ...serverProgress },
    startImport: (...parameters) =>
      runImport(...parameters).catch((error: unknown) => setState({ error })),
  };
}
