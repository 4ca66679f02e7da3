import { callableContracts, formatEmail } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useRequestSignInCodeMutation,
  useSignInWithPasskeyMutation,
  type CodeRequest,
} from '../../../api/signIn.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { selectSignIn } from '../../../reducers/signIn.reducer';
import { CodeRequestError } from './CodeRequestError';

interface EmailFormProps {
  initialEmail: string;
  onSent: (request: CodeRequest) => void;
}

export function EmailForm({ initialEmail, onSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { config, passkeys } = useServices();
  const { sessionEndReason } = useAppSelector(selectSignIn);
  const [requestCode, codeRequest] = useRequestSignInCodeMutation();
  const [signInWithPasskey, passkeySignIn] = useSignInWithPasskeyMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callableContracts.requestSignInCode.input),
    defaultValues: { email: formatEmail(initialEmail) },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    if (codeRequest.isLoading) return;
    passkeySignIn.reset();
    const { data } = await requestCode(email);
    if (data) onSent(data);
  });

  function startPasskeySignIn(): void {
    codeRequest.reset();
    void signInWithPasskey({});
  }

  return (
    <>
      {sessionEndReason && (
        <Notice role="status" message={t(`auth.sessionEnded.${sessionEndReason}`, { ...config })} />
      )}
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
      <CodeRequestError error={codeRequest.error} onRetry={sendCode} />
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
