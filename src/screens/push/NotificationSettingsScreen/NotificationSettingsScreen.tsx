import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useMemberSettings, useUpdateMemberSettings } from '../../../hooks/chats/useMemberSettings';
import { useIsMailEnabled } from '../../../hooks/push/useIsMailEnabled';
import { useAccount } from '../../../hooks/useAccount';
import { NotificationSection } from './NotificationSection';
import { PermissionNotice } from './PermissionNotice';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOrganizationAdmin } = useAccount();
  const result = useMemberSettings();
  const isMailDisabled = useIsMailEnabled().value === false;
  const updateSettings = useUpdateMemberSettings();
  return (
    <Screen title={t('push.title')}>
      <AsyncContent result={result}>
        {(settings) => (
          <FormScrollView>
            <PermissionNotice />
            <NotificationSection
              title={t('push.sections.chats')}
              kinds={['directMessages', 'mentions', 'groupMessages']}
              settings={settings}
              footnote={t(isMailDisabled ? 'push.footnotes.mailDisabled' : 'push.footnotes.chats')}
            />
            <NotificationSection
              title={t('push.sections.organization')}
              kinds={compact([
                'news',
                'events',
                'weeklySummary',
                isOrganizationAdmin && 'administration',
              ] as const)}
              settings={settings}
              footnote={t(
                isMailDisabled ? 'push.footnotes.mailDisabled' : 'push.footnotes.organization',
              )}
            />
            <NotificationSection
              title={t('push.sections.groups')}
              kinds={['posts', 'comments', 'groupActivity']}
              settings={settings}
            />
            <Card isPadded={false}>
              <SwitchRow
                label={t('push.previews.label')}
                description={t('push.previews.description')}
                value={settings.isMessagePreviewEnabled}
                requiresConnection
                onValueChange={(isEnabled) =>
                  updateSettings({ isMessagePreviewEnabled: isEnabled })
                }
              />
            </Card>
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
