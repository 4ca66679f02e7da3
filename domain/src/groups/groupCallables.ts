import type { CallableContracts } from '../callableContract';

export const GROUP_ERROR_CODES = [] as const;

export const groupCallables = {} satisfies CallableContracts;
