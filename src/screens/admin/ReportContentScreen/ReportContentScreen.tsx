import {
  getReportedContentType,
  MAX_TEXT_LENGTH,
  reportReasonSchema,
  REVISION_RETENTION_DAYS,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { RadioGroup } from '../../../components/common/RadioGroup';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import type { ScreenProps } from '../../../types/navigation';
import { SoleAdminNotice } from './SoleAdminNotice';
import { useReportForm } from './useReportForm';

/** `documentPath` names a post, comment, message, event or `members/{id}`. `groupId` is its group. */
export function ReportContentScreen({
  route,
}: ScreenProps<{ documentPath: string; authorId: string; groupId: string | null }>): ReactElement {
  const { t } = useTranslation();
  const { documentPath, authorId, groupId } = route.params;
  const { control, sendReport, isValid, isSending, error } = useReportForm(documentPath);
  const contentType = getReportedContentType(documentPath);
  const notice = t('admin.reports.form.notice');
  const revisionNotice = t('admin.reports.form.revisionNotice', {
    dayCount: REVISION_RETENTION_DAYS,
  });

  return (
    <Screen title={t(`admin.reports.form.titles.${contentType}`)} background="surface">
      <FormScrollView>
        <SoleAdminNotice authorId={authorId} />
        <Controller
          control={control}
          name="reason"
          render={({ field }) => (
            <RadioGroup
              label={t('admin.reports.form.reason')}
              options={reportReasonSchema.options.map((value) => ({
                value,
                label: t(`admin.reports.reasons.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="details"
          label={t('admin.reports.form.details')}
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
        {!!groupId && (
          <Controller
            control={control}
            name="isOrganizationOnly"
            render={({ field: { value = false, onChange } }) => (
              <Card isPadded={false}>
                <SwitchRow
                  label={t('admin.reports.form.organizationOnly')}
                  description={t(`admin.reports.form.${value ? 'groupExcluded' : 'groupIncluded'}`)}
                  value={value}
                  onValueChange={onChange}
                />
              </Card>
            )}
          />
        )}
        <Notice
          icon="shield-checkmark-outline"
          message={
            ['profile', 'chat', 'event'].includes(contentType)
              ? notice
              : `${notice} ${revisionNotice}`
          }
        />
        <InlineError error={error} />
        <Button
          label={t('admin.reports.form.submit')}
          disabled={!isValid}
          isLoading={isSending}
          requiresConnection
          onPress={sendReport}
        />
      </FormScrollView>
    </Screen>
  );
}
