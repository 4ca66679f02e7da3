import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { saveProfile } from './saveProfile';

export function createMemberFunctions(context: FunctionsContext): FunctionExports {
  return { saveProfile: createCallable(context, 'saveProfile', saveProfile) };
}
