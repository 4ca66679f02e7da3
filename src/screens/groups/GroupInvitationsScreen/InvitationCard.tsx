import { getShareUrl, type Group, type GroupInvitation } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { admissionApi } from '../../../api/admission.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { QrCode } from '../../../components/common/QrCode';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { formatInvitationExpiry } from '../../../utils/groups/groupTexts';
import { getShortName } from '../../../utils/members/getShortName';
import { showErrorToast, showToast } from '../../../utils/toast';
import { useStyles } from './styles';

export function InvitationUsage({ invitation }: { invitation: GroupInvitation }): ReactElement {
  const { t } = useTranslation();
  const { useCount, maxUseCount, createdBy } = invitation;
  const name = getShortName(useMemberSummary(createdBy));
  const uses =
    maxUseCount === null
      ? t('groups.admission.invitations.useCount', { count: useCount })
      : t('groups.admission.invitations.limitedUseCount', { useCount, maxUseCount });
  return (
    <AppText variant="small" color="textSecondary">
      {t('groups.admission.invitations.usage', { uses, name })}
    </AppText>
  );
}

interface InvitationCardProps {
  group: Group;
  invitation: GroupInvitation;
  nowMs: number;
}

export function InvitationCard({ group, invitation, nowMs }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm } = useDialogs();
  const { config, share } = useServices();
  const [sendRevocation, { isLoading }] = admissionApi.useRevokeGroupInvitationMutation();
  const { id: groupId, name, visibility } = group;
  const url = getShareUrl(config.linkBaseUrl, 'invitations', invitation.secret);
  // The message outlives the link, so it does not name a hidden group.
  const message = t('groups.admission.invitations.shareText', {
    name,
    context: visibility === 'hidden' ? visibility : undefined,
  });

  async function revokeInvitation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('groups.admission.invitations.revokeTitle', { name }),
      message: t('groups.admission.invitations.revokeMessage'),
      confirmLabel: t('groups.admission.invitations.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendRevocation({ groupId, invitationId: invitation.id }).unwrap();
    showToast(t('groups.admission.invitations.revoked'));
  }

  return (
    <Card style={styles.card}>
      <QrCode text={url} label={t('groups.admission.invitations.codeLabel')} />
      <View style={styles.details}>
        <View style={styles.status}>
          <AppText variant="headline" isCentered>
            {t('groups.admission.invitations.scanHint')}
          </AppText>
          <AppText variant="small" isCentered>
            {formatInvitationExpiry(invitation, nowMs)}
          </AppText>
          <InvitationUsage invitation={invitation} />
        </View>
        <Button
          label={t('groups.admission.invitations.share')}
          icon="share-outline"
          onPress={() => share.share({ message, url }).catch(showErrorToast)}
        />
        <Button
          label={t('groups.admission.invitations.revoke')}
          variant="dangerText"
          isCompact
          isLoading={isLoading}
          requiresConnection
          onPress={() => revokeInvitation().catch(showErrorToast)}
        />
      </View>
    </Card>
  );
}
