import {
  MAX_BULK_MEMBER_COUNT,
  type RosterFile,
  type RosterListEntry,
  type SuccessorChoice,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { rosterApi } from '../../../api/roster.api';
import { useSubscription } from '../../../hooks/useSubscription';

export interface ImportProgress {
  step: 'importing' | 'deactivating';
  completedCount: number;
  totalCount: number;
}

export type ImportCounts = Record<`${'added' | 'changed' | 'suspended' | 'removed'}Count`, number>;

interface ImportState {
  progress?: ImportProgress;
  counts?: ImportCounts;
  error?: unknown;
}

type ImportRunner = (
  file: RosterFile,
  deactivatedEntries: RosterListEntry[],
  successors: SuccessorChoice[],
) => Promise<void>;

/** Imports a file, then suspends `deactivatedEntries`, or removes those that have no account. */
export function useRosterImport(): ImportState & { startImport: ImportRunner } {
  const [state, setState] = useState<ImportState>({});
  const [importRoster, { isLoading }] = rosterApi.useImportRosterMutation();
  const [suspendMembers] = rosterApi.useSuspendMembersMutation();
  const [removeRosterEntries] = rosterApi.useRemoveRosterEntriesMutation();
  const serverProgress = useSubscription(
    rosterApi.endpoints.getRosterImportProgress,
    isLoading ? undefined : skipToken,
  ).value;

  const runImport: ImportRunner = async (file, deactivatedEntries, successors) => {
    setState({ progress: { step: 'importing', completedCount: 0, totalCount: 0 } });
    const counts = { ...(await importRoster(file).unwrap()), suspendedCount: 0, removedCount: 0 };
    for (const entries of chunk(deactivatedEntries, MAX_BULK_MEMBER_COUNT)) {
      const completedCount = counts.suspendedCount + counts.removedCount;
      const totalCount = deactivatedEntries.length;
      setState({ progress: { step: 'deactivating', completedCount, totalCount } });
      const memberIds = compact(entries.map((entry) => entry.memberId));
      const entryIds = entries.filter((entry) => entry.memberId === null).map(({ id }) => id);
      if (memberIds.length > 0) await suspendMembers({ memberIds, successors }).unwrap();
      if (entryIds.length > 0) await removeRosterEntries({ entryIds }).unwrap();
      counts.suspendedCount += memberIds.length;
      counts.removedCount += entryIds.length;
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
