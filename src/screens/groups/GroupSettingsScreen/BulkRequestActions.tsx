import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { membershipsApi } from '../../../api/memberships.api';
import { Notice } from '../../../components/common/Notice';
import { useBulkMemberAction } from '../../../hooks/groups/useBulkMemberAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { describeJoinHistory } from '../../../utils/groups/groupTexts';
import { showErrorToast } from '../../../utils/toast';
import { DecisionButtons, type JoinRequestDecision } from './DecisionButtons';
import { useStyles } from './styles';

interface BulkRequestActionsProps {
  group: Group;
  onDecline: (memberIds: string[]) => void;
}

/** Decides the requests that existed when the admin confirmed, loaded or not, and no later one. */
export function BulkRequestActions({ group, onDecline }: BulkRequestActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm } = useDialogs();
  const [readAllRequests, { isLoading }] = membershipsApi.useReadAllRequestsMutation();
  const { progressText, runBulkAction } = useBulkMemberAction(group.id);

  async function decideAllRequests(decision: JoinRequestDecision): Promise<void> {
    const memberIds = (await readAllRequests(group.id).unwrap()).map(({ memberId }) => memberId);
    if (decision === 'decline') {
      onDecline(memberIds);
      return;
    }
    const isConfirmed = await confirm({
      title: t('groups.settings.requests.approve.title', { count: memberIds.length }),
      message: t('groups.settings.requests.approve.message', {
        name: group.name,
        history: describeJoinHistory(group),
      }),
      confirmLabel: t('groups.settings.requests.approve.all'),
    });
    if (isConfirmed) await runBulkAction(decision, memberIds);
  }

  return (
    <View style={styles.bulkActions}>
      <DecisionButtons
        disabled={isLoading || progressText !== null}
        getButtonProps={(decision) => ({
          label: t(`groups.settings.requests.${decision}.all`),
          variant: decision === 'approve' ? 'text' : 'dangerText',
          icon: decision === 'approve' ? 'checkmark-done' : 'close',
          onPress: () => decideAllRequests(decision).catch(showErrorToast),
        })}
      />
      {progressText !== null && (
        <Notice role="status" icon="hourglass-outline" message={progressText} />
      )}
    </View>
  );
}
