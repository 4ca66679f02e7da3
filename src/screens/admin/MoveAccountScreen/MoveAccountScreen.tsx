import { callableContracts, formatEmail } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lifecycleApi } from '../../../api/lifecycle.api';
import { NewEmailField } from '../../../components/auth/NewEmailField';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { CardSection } from '../../../components/common/CardSection';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import type { ScreenProps } from '../../../types/navigation';
import { showToast } from '../../../utils/toast';

const formSchema = callableContracts.moveAccount.input.pick({ email: true });

const EFFECTS = [
  { key: 'kept', icon: 'person-outline' },
  { key: 'lost', icon: 'lock-closed-outline' },
  { key: 'signedOut', icon: 'log-out-outline' },
] as const;

export function MoveAccountScreen({
  route,
}: ScreenProps<{ memberId: string; name: string }>): ReactElement {
  const { t } = useTranslation();
  const { memberId, name } = route.params;
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const [moveAccount, { error, isLoading }] = lifecycleApi.useMoveAccountMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const allowLeaving = useDiscardPrompt(formState.isDirty);

  const submitForm = handleSubmit(async ({ email }) => {
    const textValues = { name, email: formatEmail(email) };
    const isConfirmed = await confirm({
      title: t('lifecycle.move.confirmTitle', textValues),
      message: t('lifecycle.move.confirmMessage', textValues),
      confirmLabel: t('lifecycle.move.submit'),
      isDestructive: true,
    });
    if (!isConfirmed || (await moveAccount({ memberId, email })).error) return;
    showToast(t('lifecycle.move.done', textValues));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen title={t('lifecycle.move.submit')}>
      <FormScrollView>
        <AppText color="textSecondary">{t('lifecycle.move.introduction', { name })}</AppText>
        <CardSection title={t('lifecycle.move.effectsTitle')} isPadded={false}>
          {EFFECTS.map(({ key, icon }) => (
            <ListRow key={key} icon={icon} title={t(`lifecycle.move.effects.${key}`)} />
          ))}
        </CardSection>
        <NewEmailField
          control={control}
          hint={t('lifecycle.move.emailHint')}
          onSubmit={submitForm}
        />
        <InlineError error={error} />
        <Button
          label={t('lifecycle.move.submit')}
          isLoading={isLoading}
          requiresConnection
          onPress={submitForm}
        />
      </FormScrollView>
    </Screen>
  );
}
