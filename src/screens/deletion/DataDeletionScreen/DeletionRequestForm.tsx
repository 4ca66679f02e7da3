import { formatEmail, DELETION_PERIOD_DAYS } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deletionApi } from '../../../api/deletion.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { CardSection } from '../../../components/common/CardSection';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { ListRow } from '../../../components/common/ListRow';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useAccount } from '../../../hooks/useAccount';
import { useDialogs } from '../../../hooks/useDialogs';

export function DeletionRequestForm(): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { email } = useAccount();
  const [shouldDeleteContent, setShouldDeleteContent] = useState(false);
  const [requestDeletion, { error, isLoading }] = deletionApi.useRequestDeletionMutation();

  async function confirmRequest(): Promise<void> {
    const contentOutcome = t(`deletion.${shouldDeleteContent ? 'contentDeleted' : 'contentKept'}`);
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle', { email: formatEmail(email) }),
      message: t('deletion.confirmMessage', { contentOutcome }),
      confirmLabel: t('deletion.submit'),
      isDestructive: true,
    });
    if (isConfirmed) await requestDeletion({ shouldDeleteContent });
  }

  return (
    <FormScrollView>
      <AppText>{t('deletion.intro', { dayCount: DELETION_PERIOD_DAYS })}</AppText>
      <CardSection title={t('deletion.deleted.title')} isPadded={false}>
        <ListRow icon="person-outline" title={t('deletion.deleted.profile')} />
        <ListRow icon="key-outline" title={t('deletion.deleted.signIn')} />
        <ListRow icon="people-outline" title={t('deletion.deleted.activity')} />
        <ListRow icon="settings-outline" title={t('deletion.deleted.settings')} />
      </CardSection>
      <CardSection title={t('deletion.kept.title')} isPadded={false}>
        <ListRow
          icon="chatbubbles-outline"
          title={t(`deletion.kept.${shouldDeleteContent ? 'placeholders' : 'content'}`)}
        />
        <SwitchRow
          icon="trash-outline"
          label={t('deletion.deleteContent')}
          value={shouldDeleteContent}
          onValueChange={setShouldDeleteContent}
        />
      </CardSection>
      <InlineError error={error} />
      <Button
        label={t('deletion.submit')}
        variant="danger"
        isLoading={isLoading}
        requiresConnection
        onPress={confirmRequest}
      />
    </FormScrollView>
  );
}
