import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';

export function createPushFunctions(_context: FunctionsContext): FunctionExports {
  return {};
}
