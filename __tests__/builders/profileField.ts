import type { ProfileField } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

export function buildProfileField(overrides: Partial<ProfileField> = {}): ProfileField {
  const { id = randomUUID() } = overrides;
  return {
    id,
    label: `Field ${id.slice(0, 8)}`,
    type: 'text',
    options: [],
    editor: 'member',
    visibility: 'members',
    isRetired: false,
    ...overrides,
  };
}
