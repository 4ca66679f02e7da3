import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';

export function createDeletionFunctions(_context: FunctionsContext): FunctionExports {
  return {};
}
