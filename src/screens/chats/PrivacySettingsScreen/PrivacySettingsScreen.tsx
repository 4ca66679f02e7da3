import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useMemberSettings } from '../../../hooks/chats/useMemberSettings';
import { useUpdateMemberSettings } from '../../../hooks/chats/useUpdateMemberSettings';

export function PrivacySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const result = useMemberSettings();
  const updateSettings = useUpdateMemberSettings();
  return (
    <Screen title={t('chats.privacy.title')}>
      <AsyncContent result={result}>
        {(settings) => (
          <FormScrollView>
            <Card isPadded={false}>
              <SwitchRow
                label={t('chats.privacy.readReceipts')}
                description={t('chats.privacy.readReceiptsDescription')}
                value={settings.isReadReceiptEnabled}
                requiresConnection
                onValueChange={(isReadReceiptEnabled) => updateSettings({ isReadReceiptEnabled })}
              />
            </Card>
            <Notice icon="lock-closed-outline" message={t('chats.privacy.directMessageAccess')} />
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
