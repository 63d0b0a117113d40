import { type ReactElement, type ReactNode, useState } from 'react';

import { monthOf } from '../../rules/calendars';
import type { Day, DayRange } from '../../rules/days';
import { clampDay, dayInYear, yearsIn } from '../../rules/stats/periods';
import { ChoiceGrid } from './ChoiceGrid';
import { PeriodHeader, type Step } from './PeriodHeader';
import { usePhrases } from './usePhrases';

interface Props {
  /** Any day of the year that is shown. */
  readonly day: Day;
  readonly limits: DayRange;
  readonly subtitle?: string;
  readonly onShow: (day: Day) => void;
  readonly testID: string;
  /** The year's content, which gives way to a list of years when the title is pressed. */
  readonly children: ReactNode;
}

export function YearStepper({ day, limits, subtitle, onShow, testID, children }: Props): ReactElement {
  const { t, format, calendar } = usePhrases();
  const [listsYears, setListsYears] = useState(false);
  const { year } = monthOf(calendar, day);
  const years = yearsIn(calendar, limits);
  const show = (other: number): void => {
    onShow(clampDay(dayInYear(calendar, other), limits));
    setListsYears(false);
  };
  const step = (label: string, other: number): Step => ({
    label,
    possible: years.includes(other),
    go: () => show(other),
  });
  return (
    <>
      <PeriodHeader
        title={format.number(year)}
        subtitle={subtitle}
        previous={step(t('stats.picker.previousYear'), year - 1)}
        next={step(t('stats.picker.nextYear'), year + 1)}
        jump={{ label: t('stats.picker.year'), go: () => setListsYears(!listsYears) }}
        testID={testID}
      />
      {listsYears ? (
        <ChoiceGrid
          choices={years.map((other) => ({
            testID: `${testID}-${other}`,
            label: format.number(other),
            chosen: other === year,
            choose: () => show(other),
          }))}
        />
      ) : (
        children
      )}
    </>
  );
}
