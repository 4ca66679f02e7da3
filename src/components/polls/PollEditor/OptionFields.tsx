import {
  countCodePoints,
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
  parseDateOption,
  serializeDateOption,
  toIsoDate,
  type DateOption,
  type Poll,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { formatTimeOfDay } from '../../../utils/formatDate';
import { formatPollOption } from '../../../utils/pollDates';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Checkbox } from '../../common/Checkbox';
import { IconButton } from '../../common/IconButton';
import { TextField } from '../../common/TextField';
import { DatePickerSheet } from '../../events/DatePickerSheet';
import { TimePickerSheet } from '../../events/EventForm/TimePickerSheet';
import { useStyles } from './styles';

const DEFAULT_TIME = '19:00';

export interface PollFieldsProps {
  poll: Poll;
  onChange: (changes: Partial<Poll>) => void;
}

export function TextOptionFields({ poll: { options }, onChange }: PollFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxLength = MAX_POLL_OPTION_LENGTH;
  return (
    <>
      {options.map((option, index) => (
        <View key={index} style={styles.optionRow}>
          <View style={styles.fill}>
            <TextField
              label={t('polls.editor.option', { number: index + 1 })}
              value={option}
              error={
                countCodePoints(option.trim()) > maxLength
                  ? t('common.tooLongForLimit', { maxLength })
                  : undefined
              }
              autoFocus={index >= MIN_POLL_OPTION_COUNT && option === ''}
              onChangeText={(text) => onChange({ options: options.with(index, text) })}
            />
          </View>
          {options.length > MIN_POLL_OPTION_COUNT && (
            <IconButton
              icon="remove-circle-outline"
              label={t('polls.editor.removeOption', { number: index + 1 })}
              onPress={() => onChange({ options: options.toSpliced(index, 1) })}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      {options.length < MAX_POLL_OPTION_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('polls.editor.addOption')}
          onPress={() => onChange({ options: [...options, ''] })}
          style={styles.addButton}
        />
      )}
    </>
  );
}

export function DateOptionFields({ poll, onChange }: PollFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = toIsoDate(useNow());
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState(-1);
  const dates = compact(poll.options.map(parseDateOption));
  const [lastDate, editedDate] = [dates.at(-1), dates[editedIndex]];
  const setDates = (nextDates: DateOption[]): void =>
    onChange({ options: nextDates.map(serializeDateOption) });
  const getTimeLabel = ({ date, time = DEFAULT_TIME }: DateOption): string =>
    t('polls.editor.time', {
      date: formatPollOption(poll, date, true),
      time: formatTimeOfDay(time),
    });

  return (
    <>
      {dates.map(({ date, time }, index) => (
        <View key={index} style={styles.optionRow}>
          <View style={styles.date}>
            <AppText>{formatPollOption(poll, date)}</AppText>
            {time !== undefined && (
              <Button
                isCompact
                variant="text"
                label={formatTimeOfDay(time)}
                aria-label={getTimeLabel({ date, time })}
                onPress={() => setEditedIndex(index)}
              />
            )}
          </View>
          <IconButton
            icon="remove-circle-outline"
            label={t('polls.editor.removeOption', { number: index + 1 })}
            onPress={() => setDates(dates.toSpliced(index, 1))}
          />
        </View>
      ))}
      <View style={styles.row}>
        {dates.length < MAX_POLL_OPTION_COUNT && (
          <View style={styles.fill}>
            <Button
              isCompact
              variant="secondary"
              icon="add"
              label={t('polls.editor.addDate')}
              onPress={() => {
                Keyboard.dismiss();
                setIsAdding(true);
              }}
              style={styles.addButton}
            />
          </View>
        )}
        {lastDate && (
          <View style={styles.fill}>
            <Checkbox
              label={t('polls.editor.hasTimes')}
              isChecked={lastDate.time !== undefined}
              onChange={(hasTimes) =>
                setDates(
                  dates.map(({ date }) => ({ date, time: hasTimes ? DEFAULT_TIME : undefined })),
                )
              }
            />
          </View>
        )}
      </View>
      <DatePickerSheet
        isVisible={isAdding}
        title={t('polls.editor.addDate')}
        value={lastDate?.date ?? null}
        minDate={today}
        onSelect={(date) => setDates(sortBy([...dates, { ...lastDate, date }], ['date']))}
        onClose={() => setIsAdding(false)}
      />
      <TimePickerSheet
        isVisible={editedDate !== undefined}
        title={editedDate ? getTimeLabel(editedDate) : ''}
        value={editedDate?.time ?? DEFAULT_TIME}
        onChange={(time) =>
          editedDate && setDates(dates.with(editedIndex, { ...editedDate, time }))
        }
        onClose={() => setEditedIndex(-1)}
      />
    </>
  );
}
