import { addMonths, getMonthStartMs } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMonthYear } from '../../../utils/formatDate';
import { PagerHeader } from './PagerHeader';

interface MonthHeaderProps {
  month: string;
  onMonthChange: (month: string) => void;
  minMonth?: string;
  maxMonth?: string;
  /** Makes the title a button. */
  onChooseYear?: () => void;
}

export function MonthHeader({
  month,
  onMonthChange,
  minMonth,
  maxMonth,
  onChooseYear,
}: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const title = formatMonthYear(getMonthStartMs(month));
  return (
    <PagerHeader
      title={title}
      titleAction={
        onChooseYear && {
          label: t('events.calendar.chooseYear', { month: title }),
          onPress: onChooseYear,
        }
      }
      previous={{ label: t('events.calendar.previousMonth'), disabled: month === minMonth }}
      next={{ label: t('events.calendar.nextMonth'), disabled: month === maxMonth }}
      onStep={(step) => onMonthChange(addMonths(month, step))}
    />
  );
}
