import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';

export function createAuthFunctions(_context: FunctionsContext): FunctionExports {
  return {};
}
