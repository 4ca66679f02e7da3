import type { CallableContracts } from '../callableContract';

export const MEDIA_ERROR_CODES = [] as const;

export const mediaCallables = {} satisfies CallableContracts;
