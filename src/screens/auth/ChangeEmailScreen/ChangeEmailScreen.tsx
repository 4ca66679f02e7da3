import { callableContracts, formatEmail } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lifecycleApi } from '../../../api/lifecycle.api';
import { CodeForm } from '../../../components/auth/CodeForm';
import { NewEmailField } from '../../../components/auth/NewEmailField';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { useAccount } from '../../../hooks/useAccount';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [request, setRequest] = useState<{ email: string; requestId: string } | null>(null);
  const [requestCode, codeRequest] = lifecycleApi.useRequestEmailChangeMutation();
  const confirmation = lifecycleApi.useConfirmEmailChangeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callableContracts.requestEmailChange.input),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    if (codeRequest.isLoading) return;
    const call = requestCode({ email });
    if ((await call).error) return;
    confirmation[1].reset();
    setRequest({ email, requestId: call.requestId });
  });
  const sendButtonProps = {
    isLoading: codeRequest.isLoading,
    requiresConnection: true,
    onPress: sendCode,
  };

  function renderStep(): ReactElement {
    if (request === null) {
      return (
        <>
          <AppText color="textSecondary">{t('lifecycle.email.introduction')}</AppText>
          <NewEmailField control={control} hint={t('lifecycle.email.hint')} onSubmit={sendCode} />
          <InlineError error={codeRequest.error} />
          <Button {...sendButtonProps} label={t('auth.sendCode')} />
        </>
      );
    }
    if (request.email === account.email) {
      const message = t('lifecycle.email.done');
      return <Notice role="status" icon="checkmark-circle" tint="green" message={message} />;
    }
    return (
      <>
        <AppText color="textSecondary">
          {t('lifecycle.email.sent', { email: formatEmail(request.email) })}
        </AppText>
        <CodeForm
          key={request.requestId}
          email={request.email}
          submitLabel={t('lifecycle.email.submit')}
          mutation={confirmation}
          onResend={sendCode}
        />
        <InlineError error={codeRequest.error} />
        <Button {...sendButtonProps} variant="text" isCompact label={t('auth.resend')} />
        <Button
          variant="text"
          isCompact
          label={t('lifecycle.email.back')}
          onPress={() => setRequest(null)}
        />
      </>
    );
  }

  return (
    <Screen title={t('members.ownProfile.routes.ChangeEmail')}>
      <FormScrollView>
        <Card>
          <AppText variant="small" color="textSecondary">
            {t('lifecycle.email.current')}
          </AppText>
          <AppText weight="semibold">{formatEmail(account.email)}</AppText>
        </Card>
        {renderStep()}
      </FormScrollView>
    </Screen>
  );
}
