import { DEFAULT_BRAND_COLOR, type InvitationSummary } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import { appearanceApi } from '../../../api/appearance.api';
import { useDirectoryStatus } from '../../../hooks/members/useDirectoryStatus';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useSubscription } from '../../../hooks/useSubscription';

interface SetupStep {
  name: 'brand' | 'roster' | 'invitations' | 'welcome' | 'secondAdmin';
  routeName: 'Appearance' | 'RosterImport' | 'Invitations' | 'Roster';
  isDone: boolean;
}

/** Derives the steps from the organization's data. Returns none while that is loading. */
export function useSetupSteps(summary: InvitationSummary | undefined): SetupStep[] {
  const appearance = useSubscription(appearanceApi.endpoints.getAppearance, undefined).value;
  const directory = useDirectoryStatus();
  const members = useMemberSearch('', { shouldIncludeUnlisted: true });
  if (summary === undefined || appearance === undefined || directory.isLoading) return [];

  const { counts, lastMessage } = summary;
  const hasRoster = sum(Object.values(counts)) > 1;
  const hasInvited = hasRoster && (lastMessage !== null || counts.uninvited === 0);
  const hasBrand =
    appearance !== null &&
    (appearance.logoUrl !== null || appearance.color !== DEFAULT_BRAND_COLOR);
  const adminCount = members.filter(({ badges }) => badges.includes('admin')).length;
  return [
    { name: 'brand', routeName: 'Appearance', isDone: hasBrand },
    { name: 'roster', routeName: 'RosterImport', isDone: hasRoster },
    {
      name: 'invitations',
      routeName: hasRoster ? 'Invitations' : 'RosterImport',
      isDone: hasInvited,
    },
    { name: 'welcome', routeName: 'Appearance', isDone: !!appearance?.welcomeText },
    { name: 'secondAdmin', routeName: 'Roster', isDone: adminCount > 1 },
  ];
}
