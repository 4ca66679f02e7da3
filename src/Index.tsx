import type { ReactElement } from 'react';
import { useRedundantSignInLink } from './hooks/auth/useRedundantSignInLink';
import { useOutboxToasts } from './hooks/outbox/useOutboxToasts';
import { useAppSelector } from './hooks/useAppStore';
import { useIsOnline } from './hooks/useIsOnline';
import { getVisibleError } from './hooks/useSubscription';
import { AppNavigation } from './navigations/AppNavigation';
import { selectIsUpdateRequired } from './reducers/publicSettings.reducer';
import { selectSession } from './reducers/session.reducer';
import { AccountErrorScreen } from './screens/auth/AccountErrorScreen/AccountErrorScreen';
import { LaunchScreen } from './screens/auth/LaunchScreen/LaunchScreen';
import { SignInScreen } from './screens/auth/SignInScreen/SignInScreen';
import { SuspendedScreen } from './screens/auth/SuspendedScreen/SuspendedScreen';
import { UpdateRequiredScreen } from './screens/auth/UpdateRequiredScreen/UpdateRequiredScreen';
import { ProfileSetupScreen } from './screens/members/ProfileSetupScreen/ProfileSetupScreen';

/** Selects the screen that the session and the account's status allow. */
export function Index(): ReactElement {
  const { isRestoring, memberId, account } = useAppSelector(selectSession);
  const error = getVisibleError(account, useIsOnline());
  const isUpdateRequired = useAppSelector(selectIsUpdateRequired);
  useOutboxToasts();
  useRedundantSignInLink();

  if (isUpdateRequired) return <UpdateRequiredScreen />;
  if (isRestoring) return <LaunchScreen />;
  if (memberId === null) return <SignInScreen />;
  switch (account?.value?.status) {
    case 'onboarding':
      return <ProfileSetupScreen key={memberId} />;
    case 'active':
      return <AppNavigation key={memberId} />;
    case 'suspended':
      return <SuspendedScreen />;
    case undefined:
      return error ? <AccountErrorScreen error={error} /> : <LaunchScreen />;
  }
}
