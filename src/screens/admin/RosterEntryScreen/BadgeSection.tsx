import { badgeSchema, type Badge } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rosterApi } from '../../../api/roster.api';
import { CardSection } from '../../../components/common/CardSection';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useMemberId } from '../../../hooks/useAccount';
import { useDialogs } from '../../../hooks/useDialogs';
import type { MemberSummary } from '../../../types/MemberSummary';
import { showErrorToast } from '../../../utils/toast';

const BADGE_ICONS = { admin: 'shield-checkmark-outline', company: 'business-outline' } as const;

export function BadgeSection({ profile }: { profile: MemberSummary }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const isOwnProfile = profile.id === useMemberId();
  const [setMemberBadge, { isLoading, originalArgs }] = rosterApi.useSetMemberBadgeMutation();
  const pendingChange = isLoading ? originalArgs : undefined;

  async function changeBadge(badge: Badge, isAssigned: boolean): Promise<void> {
    if (badge === 'admin' && (isAssigned || isOwnProfile)) {
      const prompt = isAssigned ? 'assignAdmin' : 'resign';
      const isConfirmed = await confirm({
        title: t(`admin.roster.entry.${prompt}.title`, { name: profile.displayName }),
        message: t(`admin.roster.entry.${prompt}.message`),
        confirmLabel: t(`admin.roster.entry.${prompt}.confirm`),
        isDestructive: !isAssigned,
      });
      if (!isConfirmed) return;
    }
    await setMemberBadge({ memberId: profile.id, badge, isAssigned }).unwrap();
  }

  return (
    <CardSection title={t('admin.roster.entry.roles')} isPadded={false}>
      {badgeSchema.options.map((badge) => {
        const hasBadge = profile.badges.includes(badge);
        return (
          <SwitchRow
            key={badge}
            icon={BADGE_ICONS[badge]}
            label={t(`admin.roster.entry.badges.${badge}.label`)}
            description={t(`admin.roster.entry.badges.${badge}.description`)}
            value={pendingChange?.badge === badge ? pendingChange.isAssigned : hasBadge}
            disabled={isLoading || (!hasBadge && profile.status !== 'active')}
            requiresConnection
            onValueChange={(isAssigned) =>
              void changeBadge(badge, isAssigned).catch(showErrorToast)
            }
          />
        );
      })}
    </CardSection>
  );
}
