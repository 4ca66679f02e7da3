import {
  DEFAULT_RSVP_SETTINGS,
  timezoneDatabase,
  toInstant,
  type EventFields,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsPublicPageAllowed } from '../../../hooks/events/useIsPublicPageAllowed';
import { Card } from '../../common/Card';
import { FormTextField } from '../../common/FormTextField';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { SwitchRow } from '../../common/SwitchRow';
import { RsvpSettingsFields } from './RsvpSettingsFields';
import { useStyles } from './styles';
import { TimezoneField } from './TimezoneField';

interface MoreOptionsProps {
  form: UseFormReturn<EventFields>;
  groupId: string | null;
}

function isAnyOptionSet({
  onlineUrl,
  timezone,
  isPublicPreviewEnabled,
  rsvpSettings,
}: EventFields): boolean {
  return (
    onlineUrl !== '' ||
    timezone !== timezoneDatabase.guess(true) ||
    isPublicPreviewEnabled ||
    !isEqual(rsvpSettings, DEFAULT_RSVP_SETTINGS)
  );
}

/** The rarely used fields. They start collapsed unless one is set, and never collapse again. */
export function MoreOptions({ form, groupId }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = form;
  const [isExpanded, setIsExpanded] = useState(() => isAnyOptionSet(form.getValues()));
  const isPublicPageAllowed = useIsPublicPageAllowed(groupId);
  const start = useWatch({ control, name: 'start' });
  const { field: timezoneField } = useController({ control, name: 'timezone' });
  const { field: previewField } = useController({ control, name: 'isPublicPreviewEnabled' });

  // The fields stay mounted, because `useEditForm` updates registered fields only.
  return (
    <>
      {!isExpanded && (
        <Card isPadded={false}>
          <ListRow
            icon="options-outline"
            title={t('events.form.moreOptions')}
            subtitle={t('events.form.moreOptionsHint')}
            trailing={<Icon name="chevron-down" size="md" color="textSecondary" />}
            onPress={() => setIsExpanded(true)}
          />
        </Card>
      )}
      <View style={isExpanded ? styles.section : styles.collapsedSection}>
        <RsvpSettingsFields form={form} />
        <FormTextField
          control={control}
          name="onlineUrl"
          label={t('events.form.onlineUrl')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TimezoneField
          value={timezoneField.value}
          startsAt={toInstant(start, timezoneField.value)}
          onChange={(value) => {
            timezoneField.onChange(value);
            void form.trigger(['start', 'end']);
          }}
        />
        {isPublicPageAllowed && (
          <Card isPadded={false}>
            <SwitchRow
              label={t('events.form.publicPreview')}
              description={t('events.form.publicPreviewHint')}
              value={previewField.value}
              onValueChange={previewField.onChange}
            />
          </Card>
        )}
      </View>
    </>
  );
}
