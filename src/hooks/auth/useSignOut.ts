import { useTranslation } from 'react-i18next';
import { selectUnsentMessages } from '../../reducers/outbox.reducer';
import { signOut } from '../../store/signOut';
import { showErrorToast } from '../../utils/toast';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useDialogs } from '../useDialogs';

/** The returned function asks first, and warns about unsent messages. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const unsentCount = useAppSelector((state) => selectUnsentMessages(state).length);

  return async () => {
    const isConfirmed = await confirm({
      title: t('chats.signOut.title'),
      message:
        unsentCount > 0
          ? t('chats.signOut.unsentWarning', { count: unsentCount })
          : t('chats.signOut.message'),
      confirmLabel: t('chats.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut()).catch(showErrorToast);
  };
}
