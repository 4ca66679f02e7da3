import { MAX_TEXT_LENGTH } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBrand } from '../../../hooks/useBrand';
import { BrandLogo } from '../../brand/BrandLogo';
import { ActionBar } from '../../common/ActionBar';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { FormScrollView } from '../../common/FormScrollView';
import { FormTextField } from '../../common/FormTextField';
import { HeadingBlock } from '../../common/HeadingBlock';
import { InlineError } from '../../common/InlineError';
import { useStyles } from './styles';
import { useInvitationForm, type InvitationFormOptions } from './useInvitationForm';

interface InvitationFormProps extends InvitationFormOptions {
  recipientCount: number;
  header?: ReactNode;
  onSkip?: () => void;
}

/** Fills a `Screen`, and ends with its own action bar. */
export function InvitationForm({
  recipientCount,
  header,
  onSkip,
  ...options
}: InvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const brand = useBrand();
  const form = useInvitationForm(options);

  return (
    <>
      <FormScrollView>
        {header}
        <HeadingBlock
          title={t(`admin.invitations.${options.type}.heading`)}
          message={t('admin.invitations.form.explanation')}
        />
        <Card isPadded={false}>
          <View style={styles.mailHeader}>
            <BrandLogo brand={brand} size="xs" />
            <AppText weight="bold" color="onHeader" style={styles.fill}>
              {brand.name}
            </AppText>
          </View>
          <View style={styles.mailBody}>
            <FormTextField
              control={form.control}
              name="message"
              label={t('admin.invitations.form.message')}
              maxLength={MAX_TEXT_LENGTH}
              multiline
              style={styles.messageInput}
            />
            <AppText variant="small" color="textSecondary">
              {t('admin.invitations.form.additions')}
            </AppText>
            <Button
              variant="secondary"
              icon="mail-outline"
              label={t('admin.invitations.form.sendTest')}
              isCompact
              isLoading={form.isTesting}
              requiresConnection
              onPress={form.sendTest}
            />
          </View>
        </Card>
        {onSkip && <Button variant="text" label={t('admin.invitations.notNow')} onPress={onSkip} />}
      </FormScrollView>
      <ActionBar>
        <InlineError error={form.error} />
        <Button
          label={t(`admin.invitations.${options.type}.submit`, { count: recipientCount })}
          isLoading={form.isSending}
          requiresConnection
          onPress={form.sendInvitations}
        />
      </ActionBar>
    </>
  );
}
