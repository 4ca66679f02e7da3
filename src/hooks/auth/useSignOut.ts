import { useTranslation } from 'react-i18next';
import { selectUnreadableRecords, selectUnsentEntries } from '../../reducers/outbox.reducer';
import { signOut } from '../../store/signOut';
import { showErrorToast } from '../../utils/toast';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useDialogs } from '../useDialogs';

/** The returned function requires confirmation, and warns about unsent messages and changes. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const unreadableCount = useAppSelector((state) => selectUnreadableRecords(state).length);
  const unsentCount =
    useAppSelector((state) => selectUnsentEntries(state).length) + unreadableCount;
  const hasOnlyMessages = useAppSelector((state) =>
    selectUnsentEntries(state).every(
      ({ operation: { type, payload } }) =>
        type === 'createContent' && payload.destination.kind === 'message',
    ),
  );

  return async () => {
    const isConfirmed = await confirm({
      title: t('chats.signOut.title'),
      message:
        unsentCount > 0
          ? t(
              hasOnlyMessages && unreadableCount === 0
                ? 'chats.signOut.unsentWarning'
                : 'outbox.signOutWarning',
              {
                count: unsentCount,
              },
            )
          : t('chats.signOut.message'),
      confirmLabel: t('chats.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut()).catch(showErrorToast);
  };
}
