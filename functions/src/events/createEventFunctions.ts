import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';

export function createEventFunctions(_context: FunctionsContext): FunctionExports {
  return {};
}
