import type { GroupMembership } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { GroupMemberRow } from '../../../components/groups/GroupMemberRow';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { formatDateTime } from '../../../utils/formatDate';
import { AnswerButtons, type RequestAnswer } from './AnswerButtons';
import { MemberMenuButton } from './MemberMenuButton';
import { useStyles } from './styles';

interface RequestRowProps {
  request: GroupMembership;
  isBusy: boolean;
  onAnswer: (answer: RequestAnswer) => unknown;
  onOpenMenu: () => void;
}

export function RequestRow({
  request,
  isBusy,
  onAnswer,
  onOpenMenu,
}: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { memberId, joinedAt, requestNote } = request;
  const { displayName: name } = useMemberSummary(memberId);
  return (
    <View style={styles.request}>
      <GroupMemberRow
        membership={request}
        subtitle={t('groups.settings.requests.asked', { date: formatDateTime(joinedAt) })}
        action={<MemberMenuButton memberId={memberId} isBusy={isBusy} onPress={onOpenMenu} />}
      />
      <View style={styles.requestBody}>
        {requestNote !== null && (
          <View style={styles.requestNote}>
            <AppText variant="small">{requestNote}</AppText>
          </View>
        )}
        <AnswerButtons
          disabled={isBusy}
          getButtonProps={(answer) => ({
            label: t(`groups.settings.memberActions.labels.${answer}`),
            'aria-label': t(`groups.settings.requests.${answer}Member`, { name }),
            onPress: () => onAnswer(answer),
          })}
        />
      </View>
    </View>
  );
}
