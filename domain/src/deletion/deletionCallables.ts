import type { CallableContracts } from '../callableContract';

export const DELETION_ERROR_CODES = [] as const;

export const deletionCallables = {} satisfies CallableContracts;
