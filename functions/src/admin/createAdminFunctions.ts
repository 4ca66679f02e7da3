import { BULK_TIMEOUT_SECONDS, ROSTER_IMPORT_TIMEOUT_SECONDS } from '@clubroom/domain';
import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { reportContent } from '../reports/reportContent';
import { resolveReport } from '../reports/resolveReport';
import { exportRoster } from '../roster/exportRoster';
import { importRoster } from '../roster/importRoster';
import { previewRosterImport } from '../roster/previewRosterImport';
import { removeRosterEntries } from '../roster/removeRosterEntries';
import { readRoster } from '../roster/rosterQueries';
import { saveRosterEntry } from '../roster/saveRosterEntry';
import { reinstateMember } from './reinstateMember';
import { setMemberBadge } from './setMemberBadge';
import { setSignUpPolicy } from './setSignUpPolicy';
import { suspendMembers } from './suspendMembers';

/** One call per instance, because concurrent reads of a full roster would exhaust its memory. */
const BULK_OPTIONS = {
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
  memory: '1GiB',
  concurrency: 1,
} as const;

export function createAdminFunctions(context: FunctionsContext): FunctionExports {
  return {
    listRosterEntries: createCallable(
      context,
      'listRosterEntries',
      ({ firestore }) => readRoster(firestore),
      BULK_OPTIONS,
    ),
    saveRosterEntry: createCallable(context, 'saveRosterEntry', saveRosterEntry),
    removeRosterEntries: createCallable(
      context,
      'removeRosterEntries',
      removeRosterEntries,
      BULK_OPTIONS,
    ),
    previewRosterImport: createCallable(
      context,
      'previewRosterImport',
      previewRosterImport,
      BULK_OPTIONS,
    ),
    importRoster: createCallable(context, 'importRoster', importRoster, {
      ...BULK_OPTIONS,
      timeoutSeconds: ROSTER_IMPORT_TIMEOUT_SECONDS,
    }),
    exportRoster: createCallable(context, 'exportRoster', exportRoster, BULK_OPTIONS),
    setSignUpPolicy: createCallable(context, 'setSignUpPolicy', setSignUpPolicy),
    setMemberBadge: createCallable(context, 'setMemberBadge', setMemberBadge),
    suspendMembers: createCallable(
      context,
      'suspendMembers',
      (_context, { input, caller }) => suspendMembers(context, caller.id, input.memberIds),
      BULK_OPTIONS,
    ),
    reinstateMember: createCallable(context, 'reinstateMember', reinstateMember),
    reportContent: createCallable(context, 'reportContent', reportContent),
    resolveReport: createCallable(context, 'resolveReport', resolveReport),
  };
}
