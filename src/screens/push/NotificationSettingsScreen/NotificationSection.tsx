import type { MemberSettings, NotificationKind } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useUpdateMemberSettings } from '../../../hooks/chats/useUpdateMemberSettings';
import { useStyles } from './styles';

interface NotificationSectionProps {
  title: string;
  kinds: NotificationKind[];
  preferences: MemberSettings['notificationPreferences'];
  /** Further rows, after those of `kinds`. */
  children?: ReactNode;
}

export function NotificationSection({
  title,
  kinds,
  preferences,
  children,
}: NotificationSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateSettings = useUpdateMemberSettings();
  return (
    <View style={styles.section}>
      <SectionHeading title={title} isPadded={false} />
      <Card isPadded={false}>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`push.kinds.${kind}.label`)}
            description={t(`push.kinds.${kind}.description`)}
            value={preferences[kind]}
            requiresConnection
            onValueChange={(isEnabled) =>
              updateSettings({ notificationPreferences: { [kind]: isEnabled } })
            }
          />
        ))}
        {children}
      </Card>
    </View>
  );
}
