import { getDirectChannelId, listFilledFields, type GroupMembership } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { GroupMemberRow } from '../../../components/groups/GroupMemberRow';
import { DetailText } from '../../../components/profiles/DetailText';
import { useDirectoryFieldValues } from '../../../hooks/members/useDirectoryFieldValues';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useProfileFields } from '../../../hooks/members/useProfileFields';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { formatTimeDistance } from '../../../utils/formatDate';
import { formatJoinDate } from '../../../utils/members/formatJoinDate';
import { DecisionButtons, type JoinRequestDecision } from './DecisionButtons';
import { useStyles } from './styles';

/** The profile fields that every member can see. */
function ApplicantDetails({ memberId }: { memberId: string }): ReactElement | null {
  const fields = useProfileFields().value ?? [];
  const values = useDirectoryFieldValues(memberId) ?? {};
  const details = listFilledFields(fields, values).map(({ field, labels }) => ({
    field,
    text: labels.join(', '),
    query: '',
  }));
  if (details.length === 0) return null;
  return (
    <AppText variant="small" color="textSecondary">
      <DetailText details={details} />
    </AppText>
  );
}

interface RequestRowProps {
  request: GroupMembership;
  isBusy: boolean;
  onDecide: (decision: JoinRequestDecision) => unknown;
  renderMenuButton: (request: GroupMembership, isBusy: boolean) => ReactElement;
}

export function RequestRow({
  request,
  isBusy,
  onDecide,
  renderMenuButton,
}: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { memberId, joinedAt, requestNote, answers = [], hasAcceptedRules } = request;
  const applicant = useMemberSummary(memberId);
  const { displayName: name, status } = applicant;
  const channelId = getDirectChannelId(useMemberId(), memberId);
  const time = formatTimeDistance(joinedAt, Math.max(useNow(), joinedAt));
  return (
    <Card isPadded={false} style={styles.request}>
      <GroupMemberRow
        membership={request}
        subtitle={formatJoinDate(applicant)}
        action={renderMenuButton(request, isBusy)}
      />
      <View style={styles.requestBody}>
        <ApplicantDetails memberId={memberId} />
        {answers.map(({ question, answer }, index) => (
          <View key={index}>
            <AppText variant="caption" color="textSecondary">
              {question}
            </AppText>
            <AppText>{answer}</AppText>
          </View>
        ))}
        {requestNote !== null && <AppText>{requestNote}</AppText>}
        <View style={styles.requestLine}>
          {hasAcceptedRules && <Icon name="checkmark-circle" size="sm" tint="green" />}
          <AppText variant="caption" color="textSecondary" style={styles.requestFill}>
            {t('groups.settings.requests.asked', {
              time,
              context: hasAcceptedRules ? 'rules' : undefined,
            })}
          </AppText>
        </View>
        <DecisionButtons
          disabled={isBusy}
          getButtonProps={(decision) => ({
            label: t(`groups.settings.memberActions.labels.${decision}`),
            'aria-label': t(`groups.settings.requests.${decision}Member`, { name }),
            onPress: () => onDecide(decision),
          })}
        >
          {status === 'active' && (
            <IconButton
              icon="chatbubble-outline"
              size="md"
              color="primaryText"
              label={t('directory.messageMember', { name })}
              onPress={() => navigation.navigate('Conversation', { channelId })}
              style={styles.messageButton}
            />
          )}
        </DecisionButtons>
      </View>
    </Card>
  );
}
