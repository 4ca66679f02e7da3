import { formatEmail } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadSignInLinkQuery, useSignInWithLinkMutation } from '../../../api/signIn.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import { Spinner } from '../../../components/common/Spinner';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { signInLinkClosed } from '../../../reducers/signIn.reducer';
import { useAndroidBackButton } from './useAndroidBackButton';

/** Names the account first: anyone can send a member the link of another account. */
export function LinkConfirmation({ secret }: { secret: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = useServices();
  const [idempotencyKey] = useState(() => generateId());
  const link = useReadSignInLinkQuery(secret);
  const [signInWithLink, signIn] = useSignInWithLinkMutation();
  const error = link.isFetching ? undefined : (link.error ?? signIn.error);
  const isLinkInvalid = error?.code === 'link_expired' || error?.code === 'link_malformed';
  const closeLink = (): void => void dispatch(signInLinkClosed());
  useAndroidBackButton(closeLink);

  async function confirmSignIn(): Promise<void> {
    const result = await signInWithLink({ secret, idempotencyKey });
    if (!result.error) closeLink();
  }

  if (isLinkInvalid) {
    return (
      <>
        <InlineError error={error} />
        <Button label={t('auth.link.close')} onPress={closeLink} />
      </>
    );
  }
  return (
    <>
      {link.isFetching && <Spinner />}
      {link.data && (
        <AppText>{t('auth.link.introduction', { email: formatEmail(link.data.email) })}</AppText>
      )}
      <InlineError error={error} onRetry={link.data ? confirmSignIn : link.refetch} />
      <Button
        label={t('auth.signIn')}
        onPress={confirmSignIn}
        disabled={!link.data}
        isLoading={signIn.isLoading}
        requiresConnection
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeLink} />
    </>
  );
}
