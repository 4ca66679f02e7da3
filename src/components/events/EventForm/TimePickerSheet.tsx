import { ISO_TIME_FORMAT } from '@clubroom/domain';
import { range } from 'es-toolkit/math/range';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsSplitLayout } from '../../../hooks/useIsSplitLayout';
import { is24HourClock } from '../../../utils/deviceCalendar';
import { BottomSheet } from '../../common/BottomSheet';
import { Button } from '../../common/Button';
import { SectionHeading } from '../../common/SectionHeading';
import { OptionGrid } from '../OptionGrid';

const MINUTE_STEP = 5;

interface TimePickerSheetProps {
  isVisible: boolean;
  title: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  onClose: () => void;
}

export function TimePickerSheet({
  value,
  onChange,
  ...sheetProps
}: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsSplitLayout();
  const isCompactHeight = useIsCompactHeight();
  const doneAction = { label: t('common.done'), onPress: sheetProps.onClose };
  const time = moment.utc(value, ISO_TIME_FORMAT);
  const units = [
    {
      unit: 'hour',
      options: range(24),
      columnCount: isWide ? 8 : 6,
      format: is24HourClock() ? 'HH' : 'h A',
    },
    {
      unit: 'minute',
      options: range(0, 60, MINUTE_STEP),
      columnCount: isWide ? 12 : 6,
      format: ':mm',
    },
  ] as const;
  return (
    <BottomSheet {...sheetProps} headerAction={isCompactHeight ? doneAction : undefined} isPadded>
      {units.map(({ unit, options, columnCount, format }) => (
        <View key={unit}>
          <SectionHeading title={t(`events.form.${unit}`)} isPadded={false} />
          <OptionGrid
            label={t(`events.form.${unit}`)}
            options={options}
            value={time.get(unit)}
            columnCount={columnCount}
            formatOption={(option) => time.clone().set(unit, option).format(format)}
            onChange={(option) => onChange(time.clone().set(unit, option).format(ISO_TIME_FORMAT))}
          />
        </View>
      ))}
      {!isCompactHeight && <Button {...doneAction} />}
    </BottomSheet>
  );
}
