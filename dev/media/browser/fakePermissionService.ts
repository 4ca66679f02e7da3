import { z } from 'zod';
import type {
  PermissionKind,
  PermissionService,
  PermissionStatus,
} from '../../../src/services/media/PermissionService';
import { showToast } from '../../../src/utils/toast';
import { getPermissionStorageKey } from '../permissionStorageKey';

const statusSchema = z.enum(['granted', 'denied', 'undetermined']).catch('undetermined');

function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
  return statusSchema.parseAsync(localStorage.getItem(getPermissionStorageKey(kind)));
}

/** Grants every request, unless localStorage holds `denied` under `permission.<kind>`. */
export const fakePermissionService: PermissionService = {
  getStatus,
  async request(kind) {
    const status = (await getStatus(kind)) === 'denied' ? 'denied' : 'granted';
    localStorage.setItem(getPermissionStorageKey(kind), status);
    return status;
  },
  openSettings() {
    showToast('On a phone, this opens the system settings.');
    return Promise.resolve();
  },
};
