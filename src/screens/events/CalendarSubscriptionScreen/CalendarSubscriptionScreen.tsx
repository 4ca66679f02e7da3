import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { CardSection } from '../../../components/common/CardSection';
import { EmptyState } from '../../../components/common/EmptyState';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { Screen } from '../../../components/common/Screen';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { createStyles } from '../../../theme';
import { openUrl } from '../../../utils/openUrl';
import { showErrorToast, showToast } from '../../../utils/toast';
import { useCalendarSubscription } from './useCalendarSubscription';

/** These accept a subscription only on their web site. */
const WEB_CALENDARS = [
  { name: 'google', icon: 'logo-google' },
  { name: 'outlook', icon: 'logo-microsoft' },
] as const;

function CalendarChoice({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { share } = useServices();

  async function showInstructions(name: (typeof WEB_CALENDARS)[number]['name']): Promise<void> {
    const shouldShare = await confirm({
      title: t(`calendarSubscription.${name}.title`),
      message: t(`calendarSubscription.${name}.steps`),
      confirmLabel: t('calendarSubscription.send'),
    });
    if (shouldShare) await share.share({ message: t('calendarSubscription.shareText'), url });
  }

  return (
    <CardSection title={t('calendarSubscription.choose')} isPadded={false}>
      {Platform.OS !== 'android' && (
        <NavigationRow
          icon="logo-apple"
          title={t('calendarSubscription.apple.title')}
          subtitle={t('calendarSubscription.apple.hint')}
          onPress={() => openUrl(url.replace(/^https?/, 'webcal'))}
        />
      )}
      {WEB_CALENDARS.map(({ name, icon }) => (
        <NavigationRow
          key={name}
          icon={icon}
          title={t(`calendarSubscription.${name}.title`)}
          subtitle={t('calendarSubscription.webHint')}
          onPress={() => void showInstructions(name).catch(showErrorToast)}
        />
      ))}
    </CardSection>
  );
}

export function CalendarSubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { url, isSaving, createSubscription, revokeSubscription } = useCalendarSubscription();
  const buttonProps = { isLoading: isSaving, requiresConnection: true };
  const copyUrl = (text: string) =>
    setStringAsync(text).then(() => showToast(t('calendarSubscription.copied')), showErrorToast);

  return (
    <Screen title={t('calendarSubscription.title')}>
      <AsyncContent
        result={url}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('calendarSubscription.offer.title')}
            message={t('calendarSubscription.offer.message')}
            action={{
              ...buttonProps,
              label: t('calendarSubscription.offer.action'),
              onPress: createSubscription,
            }}
          />
        }
      >
        {(value) => (
          <FormScrollView>
            <CalendarChoice url={value} />
            <AppText variant="small" color="textSecondary">
              {t('calendarSubscription.updateHint')}
            </AppText>
            <CardSection title={t('calendarSubscription.link')} style={styles.card}>
              <AppText variant="small" selectable numberOfLines={1} style={styles.url}>
                {value}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {t('calendarSubscription.privacyHint')}
              </AppText>
              <Button
                label={t('calendarSubscription.copy')}
                icon="copy-outline"
                variant="secondary"
                onPress={() => copyUrl(value)}
              />
            </CardSection>
            <Button
              {...buttonProps}
              label={t('calendarSubscription.revoke.action')}
              variant="dangerText"
              onPress={revokeSubscription}
            />
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  url: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: colors.background },
}));
