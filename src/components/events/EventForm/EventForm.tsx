import { collections, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FormScrollView } from '../../common/FormScrollView';
import { FormTextField } from '../../common/FormTextField';
import { InlineError } from '../../common/InlineError';
import { Notice } from '../../common/Notice';
import { CoverField } from '../../media/cover/CoverField';
import { FilesField } from './FilesField';
import { MoreOptions } from './MoreOptions';
import { RecurrenceFields } from './RecurrenceFields';
import { ScheduleFields } from './ScheduleFields';
import { useEventForm, type EventFormOptions } from './useEventForm';

export function EventForm(options: EventFormOptions): ReactElement {
  const { t } = useTranslation();
  const { eventId, groupId, templateId, scope } = options;
  const [isCoverPending, setIsCoverPending] = useState(false);
  const [isFilePending, setIsFilePending] = useState(false);
  const isUploading = isCoverPending || isFilePending;
  const { form, submitForm, isSaving, error } = useEventForm(options, isUploading);
  const { control } = form;
  const isNew = eventId === null;
  const formKey = eventId ?? 'newEvent';
  const coverOwnerId = eventId ?? templateId;
  return (
    <FormScrollView>
      {scope && <Notice icon="repeat-outline" message={t(`series.editNotices.${scope}`)} />}
      <Controller
        control={control}
        name="cover"
        render={({ field }) => (
          <CoverField
            id={formKey}
            documentPath={coverOwnerId && collections.events.getDocumentPath(coverOwnerId)}
            value={field.value}
            onChange={field.onChange}
            onPendingChange={setIsCoverPending}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.title')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <ScheduleFields form={form} />
      <RecurrenceFields form={form} isHidden={scope === 'single'} />
      <FormTextField control={control} name="location" label={t('events.form.location')} />
      <FormTextField
        control={control}
        name="description"
        label={t('events.form.description')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <FilesField control={control} formKey={formKey} onPendingChange={setIsFilePending} />
      <MoreOptions form={form} groupId={groupId} />
      <InlineError error={error} />
      <Button
        label={t(isNew ? 'events.form.publish' : 'events.form.save')}
        onPress={submitForm}
        isLoading={isSaving}
        disabled={isUploading}
        requiresConnection
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(
          isNew
            ? `events.form.publishHints.${groupId ? 'group' : 'organization'}`
            : 'events.form.saveHint',
        )}
      </AppText>
    </FormScrollView>
  );
}
