import type { SanctionTarget } from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import { createContext } from 'react';

/** Opens the sheet that warns, pauses or bans a member of a group. */
export const SanctionContext = createContext<(target: SanctionTarget) => void>(noop);
