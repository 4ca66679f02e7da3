import { useGroup } from '../groups/useGroup';

/** Only the events of the organization and of public groups can have a public page. */
export function useIsPublicPageAllowed(groupId: string | null): boolean {
  return useGroup(groupId).value?.visibility === 'public' || groupId === null;
}
