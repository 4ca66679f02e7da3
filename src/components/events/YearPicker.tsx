import { addMonths } from '@clubroom/domain';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagerHeader } from './MonthCalendar/PagerHeader';
import { OptionGrid } from './OptionGrid';

const YEARS_PER_PAGE = 20;
const MONTHS_PER_YEAR = 12;

interface YearPickerProps {
  month: string;
  minMonth: string;
  maxMonth: string;
  /** Receives the same month of the chosen year. */
  onMonthChange: (month: string) => void;
}

const getYear = (month: string): number => Number.parseInt(month, 10);

export function YearPicker({
  month,
  minMonth,
  maxMonth,
  onMonthChange,
}: YearPickerProps): ReactElement {
  const { t } = useTranslation();
  const [year, minYear, maxYear] = [getYear(month), getYear(minMonth), getYear(maxMonth)];
  const [pageIndex, setPageIndex] = useState(Math.floor(year / YEARS_PER_PAGE));
  const firstYear = Math.max(minYear, pageIndex * YEARS_PER_PAGE);
  const lastYear = Math.min(maxYear, (pageIndex + 1) * YEARS_PER_PAGE - 1);
  return (
    <>
      <PagerHeader
        title={t('events.time.range', { start: String(firstYear), end: String(lastYear) })}
        previous={{ label: t('events.calendar.earlierYears'), disabled: firstYear === minYear }}
        next={{ label: t('events.calendar.laterYears'), disabled: lastYear === maxYear }}
        onStep={(step) => setPageIndex(pageIndex + step)}
      />
      <OptionGrid
        label={t('events.calendar.year')}
        options={range(firstYear, lastYear + 1)}
        value={year}
        formatOption={String}
        onChange={(nextYear) =>
          onMonthChange(addMonths(month, (nextYear - year) * MONTHS_PER_YEAR))
        }
        columnCount={4}
      />
    </>
  );
}
