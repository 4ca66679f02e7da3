import type { CallableContracts } from '../callableContract';

export const EVENT_ERROR_CODES = [] as const;

export const eventCallables = {} satisfies CallableContracts;
