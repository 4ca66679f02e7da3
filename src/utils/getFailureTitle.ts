import type { Operation } from '../api/operations/operations';
import { i18n } from '../i18n';

/** Returns the user-facing title of the rejection of `operation`. */
export function getFailureTitle({ type, payload }: Operation): string {
  return i18n.t(`outbox.failures.${type === 'createContent' ? payload.destination.kind : type}`);
}
