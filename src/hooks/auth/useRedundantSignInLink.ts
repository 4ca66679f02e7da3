import { formatEmail } from '@clubroom/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSession } from '../../reducers/session.reducer';
import { selectSignIn, signInLinkClosed } from '../../reducers/signIn.reducer';
import { showToast } from '../../utils/toast';
import { useAppDispatch, useAppSelector } from '../useAppStore';

/** Discards an opened sign-in link once the server has confirmed that the device has a session. */
export function useRedundantSignInLink(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { linkSecret } = useAppSelector(selectSignIn);
  const { account } = useAppSelector(selectSession);
  const email = account?.isStale === false ? account.value?.email : undefined;

  useEffect(() => {
    if (linkSecret === null || email === undefined) return;
    dispatch(signInLinkClosed());
    showToast(t('auth.link.alreadySignedIn', { email: formatEmail(email) }));
  }, [dispatch, email, linkSecret, t]);
}
