import type { PermissionKind } from '../../src/services/media/PermissionService';

/** Returns the localStorage key that holds the browser preview's status of `kind`. */
export function getPermissionStorageKey(kind: PermissionKind): string {
  return `permission.${kind}`;
}
