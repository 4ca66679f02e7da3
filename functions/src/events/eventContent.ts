import type { OrganizationEvent } from '@clubroom/domain';
import { isEqual } from 'es-toolkit';

/** The fields that a report copies, with their values after a removal. */
export const REMOVED_CONTENT = {
  title: 'Removed event',
  location: '',
  onlineUrl: '',
  description: '',
  cover: null,
  attachments: [],
} satisfies Partial<OrganizationEvent>;

type EventContent = Pick<OrganizationEvent, keyof typeof REMOVED_CONTENT>;

export function hasSameContent(event: EventContent, otherEvent: EventContent): boolean {
  const names = Object.keys(REMOVED_CONTENT) as (keyof EventContent)[];
  return names.every((name) => isEqual(event[name], otherEvent[name]));
}
