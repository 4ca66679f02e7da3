import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useMemberSettings } from '../../../hooks/chats/useMemberSettings';
import { useUpdateMemberSettings } from '../../../hooks/chats/useUpdateMemberSettings';
import { useAccount } from '../../../hooks/useAccount';
import { NotificationSection } from './NotificationSection';
import { PermissionNotice } from './PermissionNotice';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOrganizationAdmin } = useAccount();
  const result = useMemberSettings();
  const updateSettings = useUpdateMemberSettings();
  return (
    <Screen title={t('push.title')}>
      <AsyncContent result={result}>
        {({ notificationPreferences: preferences, isMessagePreviewEnabled }) => (
          <FormScrollView>
            <PermissionNotice />
            <NotificationSection
              title={t('push.sections.chats')}
              kinds={['directMessages', 'groupMessages', 'mentions']}
              preferences={preferences}
            >
              <SwitchRow
                label={t('push.previews.label')}
                description={t('push.previews.description')}
                value={isMessagePreviewEnabled}
                requiresConnection
                onValueChange={(isEnabled) =>
                  updateSettings({ isMessagePreviewEnabled: isEnabled })
                }
              />
            </NotificationSection>
            <NotificationSection
              title={t('push.sections.groups')}
              kinds={['posts', 'comments', 'groupActivity']}
              preferences={preferences}
            />
            <NotificationSection
              title={t('push.sections.organization')}
              kinds={
                isOrganizationAdmin ? ['news', 'events', 'administration'] : ['news', 'events']
              }
              preferences={preferences}
            />
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
