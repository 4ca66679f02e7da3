import { emailCodeSchema, type CallableInput } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { InlineError } from '../common/InlineError';

const formSchema = z.object({ code: emailCodeSchema });

interface CodeFormProps {
  email: string;
  submitLabel: string;
  /** The result of the hook of the mutation that redeems the code. */
  mutation: readonly [
    redeemCode: (input: CallableInput<'verifySignInCode'>) => PromiseLike<unknown>,
    state: { error?: { code?: string }; isLoading: boolean },
  ];
  onResend: () => unknown;
}

/** Submits itself when the code is complete. */
export function CodeForm({ email, submitLabel, mutation, onResend }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const [idempotencyKey] = useState(() => generateId());
  const [redeemCode, { error, isLoading }] = mutation;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const completeCode = emailCodeSchema.safeParse(useWatch({ control, name: 'code' })).data;

  useEffect(() => {
    if (completeCode) void redeemCode({ email, code: completeCode, idempotencyKey });
  }, [completeCode, email, idempotencyKey, redeemCode]);

  const submitCode = handleSubmit(async ({ code }) => {
    if (!isLoading) await redeemCode({ email, code, idempotencyKey });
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
      <Button label={submitLabel} onPress={submitCode} isLoading={isLoading} requiresConnection />
    </>
  );
}
