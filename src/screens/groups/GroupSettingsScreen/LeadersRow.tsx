import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { useGroupLeaders } from '../../../hooks/groups/useGroupLeaders';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatLeaderName } from '../../../utils/groups/groupTexts';
import { getShortName } from '../../../utils/members/getShortName';

export function LeadersRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getMember = useMemberLookup();
  const leaders = useGroupLeaders(groupId).value ?? [];
  return (
    <NavigationRow
      icon="shield-checkmark-outline"
      title={t('groups.roles.title')}
      subtitle={
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {leaders
            .map(({ memberId, title }) =>
              formatLeaderName(getShortName(getMember(memberId)), title),
            )
            .join(', ')}
        </AppText>
      }
      onPress={() => navigation.navigate('GroupLeaders', { groupId })}
    />
  );
}
