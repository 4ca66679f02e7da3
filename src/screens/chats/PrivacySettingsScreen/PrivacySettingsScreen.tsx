import { NEW_CHAT_POLICIES } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Notice } from '../../../components/common/Notice';
import { RadioGroup } from '../../../components/common/RadioGroup';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useMemberSettings, useUpdateMemberSettings } from '../../../hooks/chats/useMemberSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { DirectoryListingRow } from './DirectoryListingRow';

export function PrivacySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const result = useMemberSettings();
  const updateSettings = useUpdateMemberSettings();
  return (
    <Screen title={t('chats.privacy.title')}>
      <AsyncContent result={result}>
        {(settings) => (
          <FormScrollView>
            <RadioGroup
              label={t('chats.privacy.newChatPolicy.title')}
              hint={t(
                isOnline ? 'chats.privacy.newChatPolicy.explanation' : 'common.requiresConnection',
              )}
              options={NEW_CHAT_POLICIES.map((value) => ({
                value,
                label: t(`chats.privacy.newChatPolicy.${value}`),
              }))}
              value={settings.newChatPolicy}
              disabled={!isOnline}
              onChange={(newChatPolicy) => updateSettings({ newChatPolicy })}
            />
            <Card isPadded={false}>
              <DirectoryListingRow />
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
