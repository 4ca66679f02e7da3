import { MIGRATION_STEPS } from '../src/migrations/migrationSteps';
import { migrateProject } from './migrateProject';
import { runOperatorCommand } from './runOperatorCommand';

runOperatorCommand(() => migrateProject(MIGRATION_STEPS));
