import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false });
  return (
    <AuthLayout title={t(isCodeSent ? 'auth.checkEmail' : 'auth.signIn')}>
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setRequest({ email, isCodeSent: false })} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(recipient) => setRequest({ email: recipient, isCodeSent: true })}
        />
      )}
    </AuthLayout>
  );
}
