import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../../components/common/AppPressable';
import { MemberAvatar } from '../../../../components/members/MemberAvatar';
import { useMemberSummary } from '../../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useStyles } from './styles';

export function SenderAvatar({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { displayName } = useMemberSummary(memberId);
  return (
    <AppPressable
      aria-label={t('messages.row.openProfile', { name: displayName })}
      onPress={() => navigation.navigate('MemberProfile', { memberId })}
      style={styles.senderAvatar}
    >
      <MemberAvatar memberId={memberId} size="xs" />
    </AppPressable>
  );
}
