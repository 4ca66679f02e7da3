import type { CallableContracts } from '../callableContract';

export const AUTH_ERROR_CODES = [] as const;

export const authCallables = {} satisfies CallableContracts;
