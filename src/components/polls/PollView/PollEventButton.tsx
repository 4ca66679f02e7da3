import { listLeadingOptions, parseDateOption, toIsoDate } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../context/DialogContext';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useEventPermissions } from '../../../hooks/events/useEventPermissions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNow } from '../../../hooks/useNow';
import { createPollEventFields } from '../../../utils/events/eventFormValues';
import { formatPollOption } from '../../../utils/pollDates';
import { Button } from '../../common/Button';
import type { PollSource } from './usePoll';

/** Opens the poll's event, or else the event form with the winning date. In a tie, the organizer chooses. */
export function PollEventButton({
  poll,
  content,
  documentPath: pollPath,
  groupId,
}: PollSource): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showActionSheet } = useDialogs();
  const question = useDisplayText(content.text);
  const today = toIsoDate(useNow());
  const canCreateEvent = useEventPermissions(groupId).canCreate;
  const { pollEventId: eventId } = content;
  if (eventId !== undefined) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="calendar-outline"
        label={t('polls.event.open')}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      />
    );
  }

  const actions = listLeadingOptions({ ...content, poll }).flatMap((option): SheetAction[] => {
    const dateOption = parseDateOption(option);
    if (dateOption === undefined || dateOption.date < today) return [];
    const onPress = (): void => {
      const fields = createPollEventFields(question, dateOption, poll.timezone);
      navigation.navigate('CreateEvent', { date: dateOption.date, groupId, fields, pollPath });
    };
    return [{ label: formatPollOption(poll, option, true), icon: 'calendar-outline', onPress }];
  });
  const [action, tiedAction] = actions;
  if (!canCreateEvent || action === undefined) return null;

  const showTie = (): void => showActionSheet({ title: t('polls.event.tie'), actions });
  return (
    <Button
      isCompact
      variant="secondary"
      icon="calendar-outline"
      label={
        tiedAction ? t('polls.event.chooseDate') : t('polls.event.create', { date: action.label })
      }
      requiresConnection
      onPress={tiedAction ? showTie : action.onPress}
    />
  );
}
