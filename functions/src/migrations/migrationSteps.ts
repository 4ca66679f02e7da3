import { CONTENT_STEPS } from './contentSteps';
import { cutOffChatHistories } from './cutOffChatHistories';
import { GROUP_STEPS } from './groupSteps';
import { markCurrentMemberships } from './markCurrentMemberships';
import type { MigrationStep } from './runMigration';

/** The upgrade from format version 1, in order. */
export const MIGRATION_STEPS: readonly MigrationStep[] = [
  cutOffChatHistories,
  ...GROUP_STEPS,
  markCurrentMemberships,
  ...CONTENT_STEPS,
];
