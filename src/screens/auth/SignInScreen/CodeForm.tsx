import { emailCodeSchema } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSignInWithCodeMutation } from '../../../api/signIn.api';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { useServices } from '../../../hooks/useServices';

const formSchema = z.object({ code: emailCodeSchema });

interface CodeFormProps {
  email: string;
  onResend: () => unknown;
}

export function CodeForm({ email, onResend }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const [idempotencyKey] = useState(() => generateId());
  const [signInWithCode, { error, isLoading }] = useSignInWithCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const completeCode = emailCodeSchema.safeParse(useWatch({ control, name: 'code' })).data;

  useEffect(() => {
    if (completeCode) void signInWithCode({ email, code: completeCode, idempotencyKey });
  }, [completeCode, email, idempotencyKey, signInWithCode]);

  const submitCode = handleSubmit(async ({ code }) => {
    if (!isLoading) await signInWithCode({ email, code, idempotencyKey });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitCode()}
      />
      <InlineError error={error} onRetry={error?.code === 'code_expired' ? onResend : submitCode} />
      <Button
        label={t('auth.signIn')}
        onPress={submitCode}
        isLoading={isLoading}
        requiresConnection
      />
    </>
  );
}
