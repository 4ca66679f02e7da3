import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { TransferProgress } from '../../../components/media/TransferProgress';
import { InvitationStep } from './InvitationStep';
import type { ImportCounts, ImportProgress } from './useRosterImport';

const COUNT_KEYS = [
  'addedCount',
  'changedCount',
  'endedCount',
  'removedCount',
  'skippedCount',
] as const;

export function ImportProgressView({
  step,
  completedCount,
  totalCount,
}: ImportProgress): ReactElement {
  const { t } = useTranslation();
  const label = t(`admin.rosterImport.progress.${step}`);
  const percent = totalCount === 0 ? 0 : Math.round((100 * completedCount) / totalCount);
  return (
    <FormScrollView isVerticallyCentered>
      <AppText variant="headline" isCentered>
        {label}
      </AppText>
      <TransferProgress label={label} percent={percent} color="primaryText" />
      <AppText isCentered>
        {totalCount === 0
          ? t('admin.rosterImport.progress.starting')
          : t('admin.rosterImport.progress.count', { completedCount, totalCount })}
      </AppText>
      <AppText variant="small" color="textSecondary" isCentered>
        {t('admin.rosterImport.progress.hint')}
      </AppText>
    </FormScrollView>
  );
}

export function ImportResultView({
  counts,
}: {
  counts: ImportCounts & { skippedCount: number };
}): ReactElement {
  const { t } = useTranslation();
  const summary = COUNT_KEYS.filter((key) => counts[key] > 0)
    .map((key) => t(`admin.rosterImport.result.${key}`, { count: counts[key] }))
    .join(' · ');
  return (
    <InvitationStep
      header={
        <Card isPadded={false}>
          <NavigationRow
            icon="checkmark"
            tint="green"
            title={t('admin.rosterImport.result.title')}
            subtitle={summary || undefined}
          />
        </Card>
      }
    />
  );
}
