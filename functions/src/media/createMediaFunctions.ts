import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';

export function createMediaFunctions(_context: FunctionsContext): FunctionExports {
  return {};
}
