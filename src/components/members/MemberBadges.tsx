import type { Badge } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

export const BADGE_APPEARANCES = {
  admin: { icon: 'shield-checkmark', tint: 'indigo' },
  company: { icon: 'business', tint: 'green' },
} as const;

function BadgeTag({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`members.badges.${badge}`)} {...BADGE_APPEARANCES[badge]} />;
}

export function MemberBadges({ badges }: { badges: readonly Badge[] }): ReactElement[] {
  return badges.map((badge) => <BadgeTag key={badge} badge={badge} />);
}
