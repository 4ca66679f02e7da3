import { formatEmail, SECOND_MS } from '@clubroom/domain';
import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useRequestSignInCodeMutation,
  useSignInWithCodeMutation,
  type CodeRequest,
} from '../../../api/signIn.api';
import { CodeForm } from '../../../components/auth/CodeForm';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { LinkedText } from '../../../components/common/LinkedText';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../utils/toast';
import { CodeRequestError } from './CodeRequestError';
import { useStyles } from './styles';
import { useAndroidBackButton } from './useAndroidBackButton';

const RESEND_DELAY_SECONDS = 30;

interface MailSentStepProps {
  request: CodeRequest;
  onResent: (request: CodeRequest) => void;
  onChangeEmail: () => void;
}

/** Follows the clock, because timers pause while the member is in their mail app. */
function useSecondsUntilResend(sentAt: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedSeconds = Math.round((nowMs - sentAt) / SECOND_MS);
  const remainingSeconds = clamp(RESEND_DELAY_SECONDS - elapsedSeconds, 0, RESEND_DELAY_SECONDS);
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}

export function MailSentStep({
  request: { email, sentAt, hasCode },
  onResent,
  onChangeEmail,
}: MailSentStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { supportEmail } = useServices().config;
  const [requestCode, { error, isLoading }] = useRequestSignInCodeMutation();
  const signIn = useSignInWithCodeMutation();
  const seconds = useSecondsUntilResend(sentAt);
  const context = hasCode ? undefined : 'link';
  useAndroidBackButton(onChangeEmail);

  async function resendMail(): Promise<void> {
    if (isLoading) return;
    const { data } = await requestCode(email);
    if (!data) return;
    signIn[1].reset();
    onResent(data);
    showToast(t('auth.resent', { context: data.hasCode ? undefined : 'link' }));
  }

  return (
    <>
      <AppText variant="small" color="textSecondary">
        {t('auth.sent', { context, email: formatEmail(email) })}
      </AppText>
      {hasCode && (
        <CodeForm
          key={sentAt}
          email={email}
          submitLabel={t('auth.signIn')}
          mutation={signIn}
          onResend={resendMail}
        />
      )}
      <CodeRequestError error={error} onRetry={resendMail} />
      <View style={styles.secondaryActions}>
        <Button
          variant="text"
          isCompact
          label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend', { context })}
          onPress={resendMail}
          disabled={seconds > 0}
          isLoading={isLoading}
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
