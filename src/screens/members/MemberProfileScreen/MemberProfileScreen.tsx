import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTheme } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { MemberProfile } from './MemberProfile';
import { useProfileMenu } from './useProfileMenu';

export function MemberProfileScreen({ route }: ScreenProps<{ memberId: string }>): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const member = useMemberSummary(route.params.memberId);
  const menuAction = useProfileMenu(member);
  const { avatarSizes, spacing } = useTheme();
  const nameOffset = avatarSizes.xl + spacing.xl;
  // The member whose name has scrolled under the header, which then shows it.
  const [scrolledMemberId, setScrolledMemberId] = useState<string | null>(null);

  if (member.status === 'deleted') {
    return (
      <Screen title={member.displayName}>
        <EmptyState
          icon="person-outline"
          title={t('members.profile.unavailable')}
          message={t('members.profile.unavailableHint')}
          action={{
            label: t('members.profile.browseMembers'),
            onPress: () => navigation.navigate('Directory'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={scrolledMemberId === member.id ? member.displayName : undefined}
      actions={[menuAction]}
    >
      <MemberProfile
        key={member.id}
        member={member}
        onScroll={({ nativeEvent }) =>
          setScrolledMemberId(nativeEvent.contentOffset.y > nameOffset ? member.id : null)
        }
      />
    </Screen>
  );
}
