import type { Badge } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';

const BADGE_APPEARANCES = {
  admin: { icon: 'shield-checkmark', tint: 'brand' },
  company: { icon: 'business', tint: 'green' },
} as const;

interface MemberBadgesProps {
  badges: readonly Badge[];
  isIconOnly?: boolean;
}

function BadgeTag({ badge, isIconOnly }: { badge: Badge; isIconOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(`members.badges.${badge}`);
  const { icon, tint } = BADGE_APPEARANCES[badge];
  return isIconOnly ? (
    <View role="img" aria-label={label}>
      <Icon name={icon} size="sm" tint={tint} />
    </View>
  ) : (
    <Tag label={label} icon={icon} tint={tint} />
  );
}

export function MemberBadges({ badges, isIconOnly = false }: MemberBadgesProps): ReactElement[] {
  return badges.map((badge) => <BadgeTag key={badge} badge={badge} isIconOnly={isIconOnly} />);
}
