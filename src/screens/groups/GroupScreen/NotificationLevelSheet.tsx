import { getNotificationLevel, NOTIFICATION_LEVELS, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Notice } from '../../../components/common/Notice';
import { RadioGroup } from '../../../components/common/RadioGroup';
import { useMemberSettings, useUpdateMemberSettings } from '../../../hooks/chats/useMemberSettings';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectMutedUntil } from '../../../store/chats/channelSelectors';

interface NotificationLevelSheetProps {
  group: Group;
  isVisible: boolean;
  onClose: () => void;
}

export function NotificationLevelSheet({
  group,
  ...sheetProps
}: NotificationLevelSheetProps): ReactElement {
  const { t } = useTranslation();
  const settings = useMemberSettings();
  const updateSettings = useUpdateMemberSettings();
  const isMuted = useAppSelector((state) => selectMutedUntil(state, group.chatChannelId) !== null);
  return (
    <BottomSheet
      {...sheetProps}
      title={t('inbox.levels.title')}
      headerAction={{ label: t('common.done'), onPress: sheetProps.onClose }}
      isPadded
    >
      {isMuted && <Notice icon="notifications-off-outline" message={t('inbox.levels.muted')} />}
      <AsyncContent result={settings} isInline>
        {({ groupNotificationLevels }) => (
          <RadioGroup
            label={t('inbox.levels.label')}
            hint={t('inbox.levels.hint')}
            options={NOTIFICATION_LEVELS.map((value) => ({
              value,
              label: t(`inbox.levels.${value}.label`),
              description: t(`inbox.levels.${value}.description`),
            }))}
            value={getNotificationLevel(groupNotificationLevels, group)}
            onChange={(level) => updateSettings({ groupNotificationLevels: { [group.id]: level } })}
          />
        )}
      </AsyncContent>
    </BottomSheet>
  );
}
