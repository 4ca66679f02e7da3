import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPasskeysQuery } from '../../../api/auth.api';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/common/Screen';
import { useAddPasskey } from '../../../hooks/auth/useAddPasskey';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import { PasskeyRow } from './PasskeyRow';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const result = toAsyncResult(useListPasskeysQuery({}));
  const { addPasskey, isAdding } = useAddPasskey();
  const addAction: ButtonProps = {
    label: t('auth.passkeys.add'),
    icon: 'add',
    onPress: addPasskey,
    isLoading: isAdding,
    requiresConnection: true,
  };

  return (
    <Screen title={t('auth.passkeys.title')}>
      <AsyncContent
        result={result}
        empty={
          <EmptyState
            icon="key-outline"
            title={t('auth.passkeys.empty')}
            message={t('auth.passkeys.explanation')}
            action={addAction}
          />
        }
      >
        {(passkeys) => (
          <FormScrollView>
            <AppText variant="small" color="textSecondary">
              {t('auth.passkeys.explanation')}
            </AppText>
            <Card isPadded={false}>
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </Card>
            <Button {...addAction} />
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
