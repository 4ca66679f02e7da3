import { CONTENT_STEPS } from './contentSteps';
import { cutOffChatHistories } from './cutOffChatHistories';
import { GROUP_STEPS } from './groupSteps';
import { indexChatMutes } from './indexChatMutes';
import { indexSuspendedAccounts } from './indexSuspendedAccounts';
import { markCurrentMemberships } from './markCurrentMemberships';
import type { MigrationStep } from './runMigration';

/** The upgrade from format version 1, in order. */
export const MIGRATION_STEPS: readonly MigrationStep[] = [
  indexChatMutes,
  cutOffChatHistories,
  ...GROUP_STEPS,
  markCurrentMemberships,
  indexSuspendedAccounts,
  ...CONTENT_STEPS,
];
