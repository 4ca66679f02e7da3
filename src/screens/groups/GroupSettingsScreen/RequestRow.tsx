import type { GroupMembership } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { GroupMemberRow } from '../../../components/groups/GroupMemberRow';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { formatDateTime } from '../../../utils/formatDate';
import { DecisionButtons, type JoinRequestDecision } from './DecisionButtons';
import { MemberMenuButton } from './MemberMenuButton';
import { useStyles } from './styles';

interface RequestRowProps {
  request: GroupMembership;
  isBusy: boolean;
  onDecide: (decision: JoinRequestDecision) => unknown;
  onOpenMenu: () => void;
}

export function RequestRow({
  request,
  isBusy,
  onDecide,
  onOpenMenu,
}: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { memberId, joinedAt, requestNote } = request;
  const { displayName: name } = useMemberSummary(memberId);
  return (
    <Card isPadded={false} style={styles.request}>
      <GroupMemberRow
        membership={request}
        subtitle={t('groups.settings.requests.asked', { date: formatDateTime(joinedAt) })}
        action={<MemberMenuButton memberId={memberId} isBusy={isBusy} onPress={onOpenMenu} />}
      />
      <View style={styles.requestBody}>
        {requestNote !== null && <AppText>{requestNote}</AppText>}
        <DecisionButtons
          disabled={isBusy}
          getButtonProps={(decision) => ({
            label: t(`groups.settings.memberActions.labels.${decision}`),
            'aria-label': t(`groups.settings.requests.${decision}Member`, { name }),
            onPress: () => onDecide(decision),
          })}
        />
      </View>
    </Card>
  );
}
