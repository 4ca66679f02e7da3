import { DEFAULT_BRAND_COLOR, type InvitationSummary } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useIsMailEnabled } from '../../../hooks/push/useIsMailEnabled';
import { useAppearance } from '../../../hooks/useAppearance';

interface SetupStep {
  name: 'brand' | 'roster' | 'invitations' | 'mail' | 'welcome' | 'secondAdmin';
  routeName: 'Appearance' | 'RosterImport' | 'Invitations' | 'MailSettings' | 'Roster';
  /** Undefined while the step's data is loading. */
  isDone: boolean | undefined;
}

/** Derives the steps from the organization's data. */
export function useSetupSteps(summary: InvitationSummary | undefined): SetupStep[] {
  const appearance = useAppearance().value;
  const members = useMemberSearch('', { shouldIncludeUnlisted: true });
  const isMailEnabled = useIsMailEnabled().value;
  const hasRoster = summary && sum(Object.values(summary.counts)) > 1;
  const hasInvited = hasRoster && (summary.lastMessage !== null || summary.counts.uninvited === 0);
  const isAppearanceLoading = appearance === undefined;
  const hasBrand =
    !!appearance && (appearance.logoUrl !== null || appearance.color !== DEFAULT_BRAND_COLOR);
  const adminCount = members.filter(({ badges }) => badges.includes('admin')).length;
  return [
    { name: 'brand', routeName: 'Appearance', isDone: isAppearanceLoading ? undefined : hasBrand },
    { name: 'roster', routeName: 'RosterImport', isDone: hasRoster },
    {
      name: 'invitations',
      routeName: hasRoster ? 'Invitations' : 'RosterImport',
      isDone: hasInvited,
    },
    { name: 'mail', routeName: 'MailSettings', isDone: isMailEnabled },
    {
      name: 'welcome',
      routeName: 'Appearance',
      isDone: isAppearanceLoading ? undefined : !!appearance?.welcomeText,
    },
    {
      name: 'secondAdmin',
      routeName: 'Roster',
      isDone: members.length > 0 ? adminCount > 1 : undefined,
    },
  ];
}
