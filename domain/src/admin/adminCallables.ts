import type { CallableContracts } from '../callableContract';

export const ADMIN_ERROR_CODES = [] as const;

export const adminCallables = {} satisfies CallableContracts;
