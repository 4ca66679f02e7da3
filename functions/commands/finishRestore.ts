import { RESTORE_STEPS } from '../src/migrations/restoreSteps';
import { migrateProject } from './migrateProject';
import { runOperatorCommand } from './runOperatorCommand';

runOperatorCommand(() => migrateProject(RESTORE_STEPS));
