import type { CallableContracts } from '../callableContract';

export const MEMBER_ERROR_CODES = [] as const;

export const memberCallables = {} satisfies CallableContracts;
