import type { EventFields } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { EventForm } from '../../../components/events/EventForm/EventForm';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { ScreenProps } from '../../../types/navigation';
import { createDefaultEventFields } from '../../../utils/events/eventFormValues';

/** `date` (`YYYY-MM-DD`) presets the start, and `fields` the whole form. Without `groupId`, the event is the organization's. */
export function CreateEventScreen({
  route,
}: ScreenProps<{
  date: string | null;
  groupId?: string | null;
  fields?: EventFields;
  pollPath?: string;
}>): ReactElement {
  const { t } = useTranslation();
  const { date, pollPath, groupId = null, fields = createDefaultEventFields(date) } = route.params;
  const group = useGroup(groupId).value;
  return (
    <Screen title={t('events.form.createTitle')} subtitle={group?.name}>
      <EventForm eventId={null} groupId={groupId} pollPath={pollPath} initialFields={fields} />
    </Screen>
  );
}
