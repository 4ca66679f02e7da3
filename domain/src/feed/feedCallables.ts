import type { CallableContracts } from '../callableContract';

export const FEED_ERROR_CODES = [] as const;

export const feedCallables = {} satisfies CallableContracts;
