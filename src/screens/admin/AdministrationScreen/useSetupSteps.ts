import { DEFAULT_BRAND_COLOR, type InvitationSummary } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import { appearanceApi } from '../../../api/appearance.api';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useIsMailEnabled } from '../../../hooks/push/useIsMailEnabled';
import { useSubscription } from '../../../hooks/useSubscription';

interface SetupStep {
  name: 'brand' | 'roster' | 'invitations' | 'mail' | 'welcome' | 'secondAdmin';
  routeName: 'Appearance' | 'RosterImport' | 'Invitations' | 'MailSettings' | 'Roster';
  isDone: boolean;
}

/** Derives the steps from the organization's data. A step is open while its data is loading. */
export function useSetupSteps(summary: InvitationSummary | undefined): SetupStep[] {
  const appearance = useSubscription(appearanceApi.endpoints.getAppearance, undefined).value;
  const members = useMemberSearch('', { shouldIncludeUnlisted: true });
  const isMailEnabled = useIsMailEnabled().value ?? false;
  const hasRoster = summary !== undefined && sum(Object.values(summary.counts)) > 1;
  const hasInvited = hasRoster && (summary.lastMessage !== null || summary.counts.uninvited === 0);
  const hasBrand =
    !!appearance && (appearance.logoUrl !== null || appearance.color !== DEFAULT_BRAND_COLOR);
  const adminCount = members.filter(({ badges }) => badges.includes('admin')).length;
  return [
    { name: 'brand', routeName: 'Appearance', isDone: hasBrand },
    { name: 'roster', routeName: 'RosterImport', isDone: hasRoster },
    {
      name: 'invitations',
      routeName: hasRoster ? 'Invitations' : 'RosterImport',
      isDone: hasInvited,
    },
    { name: 'mail', routeName: 'MailSettings', isDone: isMailEnabled },
    { name: 'welcome', routeName: 'Appearance', isDone: !!appearance?.welcomeText },
    { name: 'secondAdmin', routeName: 'Roster', isDone: adminCount > 1 },
  ];
}
