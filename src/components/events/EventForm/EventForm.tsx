import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { FormScrollView } from '../../common/FormScrollView';
import { FormTextField } from '../../common/FormTextField';
import { InlineError } from '../../common/InlineError';
import { SwitchRow } from '../../common/SwitchRow';
import { ScheduleFields } from './ScheduleFields';
import { useEventForm, type EventFormOptions } from './useEventForm';

export function EventForm(options: EventFormOptions): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, isSaving, error } = useEventForm(options);
  const { control } = form;
  const isNew = options.eventId === null;
  return (
    <FormScrollView>
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.title')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <ScheduleFields form={form} />
      <FormTextField control={control} name="location" label={t('events.form.location')} />
      <FormTextField
        control={control}
        name="description"
        label={t('events.form.description')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <Card isPadded={false}>
        <Controller
          control={control}
          name="isPublicPreviewEnabled"
          render={({ field }) => (
            <SwitchRow
              label={t('events.form.publicPreview')}
              description={t('events.form.publicPreviewHint')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </Card>
      <InlineError error={error} />
      <Button
        label={t(isNew ? 'events.form.publish' : 'events.form.save')}
        onPress={submitForm}
        isLoading={isSaving}
        requiresConnection
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(isNew ? 'events.form.publishHint' : 'events.form.saveHint')}
      </AppText>
    </FormScrollView>
  );
}
