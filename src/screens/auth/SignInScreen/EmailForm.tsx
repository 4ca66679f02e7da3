import { callableContracts } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestSignInCodeMutation, useSignInWithPasskeyMutation } from '../../../api/auth.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { useServices } from '../../../hooks/useServices';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const [requestCode, codeRequest] = useRequestSignInCodeMutation();
  const [signInWithPasskey, passkeySignIn] = useSignInWithPasskeyMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callableContracts.requestSignInCode.input),
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    if (codeRequest.isLoading) return;
    passkeySignIn.reset();
    const { error } = await requestCode({ email });
    if (!error) onCodeSent(email);
  });

  function startPasskeySignIn(): void {
    codeRequest.reset();
    void signInWithPasskey({});
  }

  return (
    <>
      <AppText variant="small" color="textSecondary">
        {t('auth.emailIntroduction')}
      </AppText>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void sendCode()}
      />
      <InlineError error={codeRequest.error} onRetry={sendCode} />
      <InlineError error={passkeySignIn.error} onRetry={startPasskeySignIn} />
      <Button
        label={t('auth.sendCode')}
        onPress={sendCode}
        isLoading={codeRequest.isLoading}
        requiresConnection
      />
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          icon="key-outline"
          label={t('auth.signInWithPasskey')}
          onPress={startPasskeySignIn}
          isLoading={passkeySignIn.isLoading}
          requiresConnection
        />
      )}
    </>
  );
}
