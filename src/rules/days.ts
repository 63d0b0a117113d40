import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  readonly first: Day;
  readonly last: Day;
}

export interface DateParts {
  readonly year: number;
  readonly month: number;
  readonly dayOfMonth: number;
}

export const EARLIEST_DAY: Day = '2000-01-01';
export const DAYS_IN_WEEK = 7;

const DAY_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
export const MS_IN_DAY = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = 5;

export function dayOf(instant: Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** An instant safely inside the day: in some zones a day has no midnight. */
export function noonOf(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

export function partsOf(day: Day): DateParts {
  return { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)), dayOfMonth: Number(day.slice(8)) };
}

export function dayFromParts({ year, month, dayOfMonth }: DateParts): Day {
  return `${year}-${String(month).padStart(2, '0')}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Dates counted from 1970-01-01. UTC serves only as a calendar with no clock changes. */
export function dayNumber(day: Day): number {
  const { year, month, dayOfMonth } = partsOf(day);
  return Date.UTC(year, month - 1, dayOfMonth) / MS_IN_DAY;
}

export function dayFromNumber(number: number): Day {
  const date = new Date(number * MS_IN_DAY);
  return dayFromParts({
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  });
}

export function isDay(text: string): boolean {
  return DAY_PATTERN.test(text) && (text.slice(8) <= '28' || shiftDay(text, 0) === text);
}

export function shiftDay(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function daysIn({ first, last }: DayRange): Day[] {
  const start = dayNumber(first);
  return Array.from({ length: dayNumber(last) - start + 1 }, (_, offset) => dayFromNumber(start + offset));
}

/** 0 is Saturday, the first day of the week. */
export function weekdayOfNumber(number: number): number {
  return (((number + WEEKDAY_OF_DAY_ZERO) % DAYS_IN_WEEK) + DAYS_IN_WEEK) % DAYS_IN_WEEK;
}

export function weekdayOf(day: Day): number {
  return weekdayOfNumber(dayNumber(day));
}
