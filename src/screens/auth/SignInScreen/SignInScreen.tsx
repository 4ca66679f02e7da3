import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readCodeRequest, storeCodeRequest, type CodeRequest } from '../../../api/signIn.api';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { selectSignIn } from '../../../reducers/signIn.reducer';
import { LaunchScreen } from '../LaunchScreen/LaunchScreen';
import { EmailForm } from './EmailForm';
import { LinkConfirmation } from './LinkConfirmation';
import { MailSentStep } from './MailSentStep';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { linkSecret, invitedEmail } = useAppSelector(selectSignIn);
  const [request, setRequest] = useState<CodeRequest | null>();
  const [previousEmail, setPreviousEmail] = useState('');

  useEffect(() => {
    void readCodeRequest(services).then(setRequest);
  }, [services]);

  function discardRequest(): void {
    setPreviousEmail(request?.email ?? '');
    setRequest(null);
    void storeCodeRequest(services, null);
  }

  if (linkSecret !== null) {
    return (
      <AuthLayout title={t('auth.signIn')}>
        <LinkConfirmation key={linkSecret} secret={linkSecret} />
      </AuthLayout>
    );
  }
  if (request === undefined) return <LaunchScreen />;
  return (
    <AuthLayout title={t(request ? 'auth.checkEmail' : 'auth.signIn')}>
      {request ? (
        <MailSentStep request={request} onResent={setRequest} onChangeEmail={discardRequest} />
      ) : (
        <EmailForm
          key={invitedEmail}
          initialEmail={invitedEmail ?? previousEmail}
          onSent={setRequest}
        />
      )}
    </AuthLayout>
  );
}
