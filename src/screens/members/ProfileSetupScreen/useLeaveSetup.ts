import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useDialogs } from '../../../hooks/useDialogs';
import { signOut } from '../../../store/signOut';

/** Returns a function that signs out, and asks first if the form `isDirty`. */
export function useLeaveSetup(isDirty: boolean): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  return async () => {
    const isConfirmed =
      !isDirty ||
      (await confirm({
        title: t('members.setup.leaveTitle'),
        message: t('common.discard.message'),
        confirmLabel: t('members.ownProfile.signOut'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await dispatch(signOut());
  };
}
