import { callableContracts } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestSignInCodeMutation, useSignInWithCodeMutation } from '../../../api/auth.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { LinkedText } from '../../../components/common/LinkedText';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../utils/toast';
import { useStyles } from './styles';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { supportEmail } = useServices().config;
  const [signInWithCode, signIn] = useSignInWithCodeMutation();
  const [requestCode, codeRequest] = useRequestSignInCodeMutation();
  const [resendCount, setResendCount] = useState(0);
  const secondsUntilResend = useCountdown(RESEND_DELAY_SECONDS, resendCount);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(callableContracts.verifySignInCode.input),
    defaultValues: { email, code: '' },
  });
  useAndroidBackButton(onChangeEmail);

  const submitCode = handleSubmit(async (input) => {
    if (!signIn.isLoading) await signInWithCode(input);
  });

  async function resendCode(): Promise<void> {
    signIn.reset();
    const { error } = await requestCode({ email });
    if (error) return;
    reset();
    setResendCount((count) => count + 1);
    showToast(t('auth.codeResent'));
  }

  return (
    <>
      <AppText variant="small" color="textSecondary">
        {t('auth.codeIntroduction', { email })}
      </AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitCode()}
      />
      <InlineError
        error={signIn.error}
        onRetry={signIn.error?.code === 'code_expired' ? resendCode : submitCode}
      />
      <InlineError error={codeRequest.error} onRetry={resendCode} />
      <Button
        label={t('auth.signIn')}
        onPress={submitCode}
        isLoading={signIn.isLoading}
        requiresConnection
      />
      <View style={styles.secondaryActions}>
        <Button
          variant="text"
          isCompact
          label={
            secondsUntilResend > 0
              ? t('auth.resendIn', { seconds: secondsUntilResend })
              : t('auth.resend')
          }
          onPress={resendCode}
          disabled={secondsUntilResend > 0}
          isLoading={codeRequest.isLoading}
          requiresConnection
        />
        <Button variant="text" isCompact label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </View>
      <LinkedText
        variant="caption"
        color="textSecondary"
        isCentered
        shouldLinkEmails
        text={t('auth.codeHelp', { supportEmail })}
      />
    </>
  );
}
