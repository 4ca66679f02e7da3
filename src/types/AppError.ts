import type { ErrorCode } from '@clubroom/domain';

/** A failure in the serializable form that the store holds. */
export interface AppError {
  code: ErrorCode;
}
