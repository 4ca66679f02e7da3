import type { PasskeySummary } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemovePasskeyMutation } from '../../../api/auth.api';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatDate } from '../../../utils/formatDate';
import { showErrorToast } from '../../../utils/toast';

export function PasskeyRow({ passkey }: { passkey: PasskeySummary }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const [removePasskey, { isLoading }] = useRemovePasskeyMutation();
  const name = t(`auth.passkeys.names.${passkey.platform}`);
  const date = formatDate(passkey.createdAt);
  const details: string[] = [t('auth.passkeys.addedOn', { date })];
  if (passkey.lastUsedAt !== null) {
    details.push(t('auth.passkeys.lastUsed', { date: formatDate(passkey.lastUsedAt) }));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('auth.passkeys.removeTitle'),
      message: t('auth.passkeys.removeMessage', { name, date }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removePasskey({ passkeyId: passkey.id }).unwrap().catch(showErrorToast);
  }

  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={details.join('\n')}
      action={
        <IconButton
          icon="trash-outline"
          label={t('auth.passkeys.removeLabel', { name })}
          onPress={confirmRemoval}
          disabled={isLoading}
          requiresConnection
        />
      }
    />
  );
}
