import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MailingProgress } from '../../../components/admin/invitations/MailingProgress';
import { MailSwitchRow } from '../../../components/admin/MailSwitchRow';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CardSection } from '../../../components/common/CardSection';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { Screen } from '../../../components/common/Screen';

const MAIL_TYPES = [
  { name: 'officialNotices', icon: 'megaphone-outline' },
  { name: 'broadcasts', icon: 'newspaper-outline' },
  { name: 'unreadDigest', icon: 'chatbubbles-outline' },
  { name: 'weeklyDigest', icon: 'calendar-outline' },
] as const;

export function MailSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('mail.title')}>
      <FormScrollView>
        <Card isPadded={false}>
          <MailSwitchRow />
        </Card>
        <CardSection title={t('mail.typesTitle')} isPadded={false}>
          {MAIL_TYPES.map(({ name, icon }) => (
            <NavigationRow
              key={name}
              icon={icon}
              title={t(`mail.types.${name}.title`)}
              subtitle={t(`mail.types.${name}.recipients`)}
            />
          ))}
        </CardSection>
        <AppText variant="small" color="textSecondary">
          {t('mail.footnote')}
        </AppText>
        <MailingProgress />
      </FormScrollView>
    </Screen>
  );
}
