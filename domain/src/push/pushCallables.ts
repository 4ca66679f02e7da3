import type { CallableContracts } from '../callableContract';

export const PUSH_ERROR_CODES = [] as const;

export const pushCallables = {} satisfies CallableContracts;
