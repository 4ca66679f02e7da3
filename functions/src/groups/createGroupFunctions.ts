import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';

export function createGroupFunctions(_context: FunctionsContext): FunctionExports {
  return {};
}
