import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import { runMigration, type MigrationStep } from '../src/migrations/runMigration';

/** Runs `steps` on the project in `GCLOUD_PROJECT`, and prints the progress. Accepts `--dry-run`. */
export async function migrateProject(steps: readonly MigrationStep[]): Promise<void> {
  const { values } = parseArgs({ options: { 'dry-run': { type: 'boolean', default: false } } });
  // Without `--` before it, npm consumes the option and passes it in the environment.
  const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
  const projectId = process.env.GCLOUD_PROJECT;
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  // The credentials' default project may be another one than the operator intends.
  if (!projectId) throw new Error('GCLOUD_PROJECT is required: set it to the project to migrate.');

  const changeLabel = isDryRun ? 'to change' : 'changed';
  console.log(
    `${isDryRun ? 'Dry run on' : 'Migrating'} ${projectId} (${emulatorHost ?? 'Firestore'})`,
  );
  const firestore = getFirestore(initializeApp({ projectId }));
  const totalChangedCount = await runMigration(firestore, steps, {
    isDryRun,
    onProgress: ({ description, examinedCount, totalCount, changedCount }) => {
      console.log(
        `${description}: ${examinedCount} of ${totalCount} examined, ${changedCount} ${changeLabel}`,
      );
    },
  });
  console.log(`Done. Documents ${changeLabel}: ${totalChangedCount}`);
}
