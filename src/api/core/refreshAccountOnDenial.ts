import type { AppError } from '../../types/AppError';
import type { StoreServices } from '../StoreServices';
import { ACCOUNT_CONTROLLER_ID } from './LiveController';

/**
 * The SDK reports a listener's denial at once, but holds the account change that caused it until
 * the stream's next consistent snapshot. Reopening the account's listener requests one.
 */
export function refreshAccountOnDenial(
  liveControllers: StoreServices['liveControllers'],
  error: AppError | null,
): void {
  if (error?.code === 'permission_denied') liveControllers.get(ACCOUNT_CONTROLLER_ID)?.refresh?.();
}
