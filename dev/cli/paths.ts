import path from 'node:path';
import { endpoints } from '../endpoints/nodeEndpoints';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
/** Holds the generated emulator configuration and the logs. */
export const STACK_DIRECTORY = path.join(CACHE_DIRECTORY, `stack-${endpoints.ports.app}`);
export const EMULATOR_LOG_PATH = path.join(STACK_DIRECTORY, 'emulators.log');
