import { badgeSchema, type Badge } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { BADGE_APPEARANCES } from '../../../components/members/MemberBadges';
import { useStyles } from './styles';

interface BadgeFilterChipsProps {
  value: Badge | null;
  onChange: (badge: Badge | null) => void;
}

export function BadgeFilterChips({ value, onChange }: BadgeFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {badgeSchema.options.map((badge) => (
        <Chip
          key={badge}
          role="checkbox"
          label={t(`directory.badgeFilters.${badge}`)}
          icon={badge === value ? 'checkmark' : `${BADGE_APPEARANCES[badge].icon}-outline`}
          isSelected={badge === value}
          onPress={() => onChange(badge === value ? null : badge)}
        />
      ))}
    </View>
  );
}
