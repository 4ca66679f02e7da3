import type { ErrorCode } from '@clubroom/domain';

/** A failure in the serializable form that the store holds. */
export interface AppError {
  code: ErrorCode;
  /** The time until an exceeded rate limit allows the request again. */
  retryAfterMs?: number;
}
