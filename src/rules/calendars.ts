import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  toCalendar,
} from '@internationalized/date';

import { type DateParts, type Day, dayFromParts, type DayRange, partsOf, shiftDay } from './days';

export type CalendarName = 'gregorian' | 'hijri';

export interface Month {
  readonly calendar: CalendarName;
  readonly year: number;
  /** 1–12. */
  readonly month: number;
}

export const MONTHS_IN_YEAR = 12;
export const RAMADAN = 9;

const calendars = { gregorian: new GregorianCalendar(), hijri: new IslamicUmalquraCalendar() };

export function otherCalendar(calendar: CalendarName): CalendarName {
  return calendar === 'hijri' ? 'gregorian' : 'hijri';
}

export function dateIn(calendar: CalendarName, day: Day): DateParts {
  const { year, month, dayOfMonth } = partsOf(day);
  const date = toCalendar(new CalendarDate(year, month, dayOfMonth), calendars[calendar]);
  return { year: date.year, month: date.month, dayOfMonth: date.day };
}

export function monthOf(calendar: CalendarName, day: Day): Month {
  const { year, month } = dateIn(calendar, day);
  return { calendar, year, month };
}

export function shiftMonth({ calendar, year, month }: Month, count: number): Month {
  const months = year * MONTHS_IN_YEAR + month - 1 + count;
  return { calendar, year: Math.floor(months / MONTHS_IN_YEAR), month: (months % MONTHS_IN_YEAR) + 1 };
}

function firstDayOf({ calendar, year, month }: Month): Day {
  const date = toCalendar(new CalendarDate(calendars[calendar], year, month, 1), calendars.gregorian);
  return dayFromParts({ year: date.year, month: date.month, dayOfMonth: date.day });
}

export function monthRange(month: Month): DayRange {
  return { first: firstDayOf(month), last: shiftDay(firstDayOf(shiftMonth(month, 1)), -1) };
}
