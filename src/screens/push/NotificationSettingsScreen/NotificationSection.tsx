import type { EmailKind, MemberSettings, NotificationKind } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useTheme } from '../../../theme';
import { NotificationRow, PREFERENCE_FIELDS } from './NotificationRow';
import { useStyles } from './styles';

interface NotificationSectionProps {
  title: string;
  kinds: (NotificationKind | EmailKind)[];
  settings: MemberSettings;
  footnote?: string;
}

export function NotificationSection({
  title,
  kinds,
  settings,
  footnote,
}: NotificationSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.title}>
          <SectionHeading title={title} isPadded={false} />
        </View>
        {!isLargeText &&
          PREFERENCE_FIELDS.map((field) => (
            <View key={field} aria-hidden style={styles.cell}>
              {kinds.some((kind) => kind in settings[field]) && (
                <AppText variant="small" weight="semibold" color="textSecondary">
                  {t(`push.columns.${field}.title`)}
                </AppText>
              )}
            </View>
          ))}
      </View>
      <Card isPadded={false}>
        {kinds.map((kind) => (
          <NotificationRow key={kind} kind={kind} settings={settings} />
        ))}
      </Card>
      {!!footnote && (
        <AppText variant="small" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
