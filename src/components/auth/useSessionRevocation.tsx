import { isErrorCode } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { useRevokeMemberSessionsMutation, useRevokeOwnSessionsMutation } from '../../api/auth.api';
import { AppText } from '../common/AppText';
import { createStyles } from '../../theme';
import { showErrorToast, showToast } from '../../utils/toast';
import { useDialogs } from '../../hooks/useDialogs';

interface SessionRevocation {
  /** Requires confirmation. Without `member`, it revokes the caller's own sessions. */
  revokeSessions: (member?: { memberId: string; name: string }) => void;
  isRevoking: boolean;
}

export function useSessionRevocation(): SessionRevocation {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showActionSheet } = useDialogs();
  const [revokeOwnSessions, ownRevocation] = useRevokeOwnSessionsMutation();
  const [revokeMemberSessions, memberRevocation] = useRevokeMemberSessionsMutation();

  const revokeSessions: SessionRevocation['revokeSessions'] = (member) => {
    const subject = member ? 'member' : 'own';
    const name = member?.name ?? '';

    async function sendRequest(shouldRemovePasskeys: boolean): Promise<void> {
      const { error } = await (member
        ? revokeMemberSessions({ memberId: member.memberId, shouldRemovePasskeys })
        : revokeOwnSessions({ shouldRemovePasskeys }));
      // The end of this device's session aborts the request, with an error that has no code.
      if (isErrorCode(error?.code)) showErrorToast(error);
      else if (member) showToast(t('auth.revocation.member.done', { name }));
    }

    showActionSheet({
      title: t(`auth.revocation.${subject}.title`, { name }),
      header: (
        <AppText color="textSecondary" style={styles.message}>
          {t(`auth.revocation.${subject}.message`)}
        </AppText>
      ),
      actions: [
        {
          label: t('auth.revocation.action'),
          icon: 'log-out-outline',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => sendRequest(false),
        },
        {
          label: t('auth.revocation.removePasskeys'),
          description: t('auth.revocation.removePasskeysHint'),
          icon: 'key-outline',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => sendRequest(true),
        },
      ],
    });
  };

  return { revokeSessions, isRevoking: ownRevocation.isLoading || memberRevocation.isLoading };
}

const useStyles = createStyles(({ spacing }) => ({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
