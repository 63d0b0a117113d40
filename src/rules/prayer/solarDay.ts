import { Coordinates, HighLatitudeRule, PrayerTimes } from 'adhan';

import { type Day, noonOf } from '../days';
import { clamp, type NumberRange } from '../ranges';
import { parametersOf } from './methods';
import { type Calculation, TIME_NAMES, type TimeName } from './settings';

export interface PrayerTime {
  readonly name: TimeName;
  readonly at: Date;
  /** The sun gives no usable sign for this time, so a convention stands in. */
  readonly estimated: boolean;
}

export type Timetable = Readonly<Record<TimeName, PrayerTime>>;

export const MS_IN_MINUTE = 60_000;
const MINUTES_IN_DAY = 1440;

/** Within these, the sun rises and sets on every day of the year. */
const LATITUDES_WITH_NIGHT: NumberRange = { min: -65, max: 65 };
/** From here the Moonsighting Committee takes a seventh of the night, whatever the rule. */
const MOONSIGHTING_HIGH_LATITUDE = 55;
/** A method that counts minutes and not angles would otherwise put Isha after a short night's Fajr. */
const LONGEST_TWILIGHT_SHARE = 0.4;

function adhanTimes(calculation: Calculation, day: Day, rule: keyof typeof HighLatitudeRule): PrayerTimes {
  const parameters = parametersOf(calculation.method, day);
  parameters.madhab = calculation.asrSchool;
  parameters.highLatitudeRule = HighLatitudeRule[rule];
  const coordinates = new Coordinates(clamp(calculation.lat, LATITUDES_WITH_NIGHT), calculation.lng);
  return new PrayerTimes(coordinates, noonOf(day), parameters);
}

const minuteOf = (instant: Date): number => Math.floor(instant.getTime() / MS_IN_MINUTE);

/** The six times of a date as the sun counts it at the place, whatever the device's time zone. */
export function solarDayTimes(calculation: Calculation, day: Day): Timetable {
  const times = adhanTimes(calculation, day, 'TwilightAngle');
  // This rule steps in only when twilight never ends, so a time that differs from it was estimated.
  const unaided = adhanTimes(calculation, day, 'MiddleOfTheNight');
  const { lat, method } = calculation;
  const takesSeventh = method === 'MoonsightingCommittee' && lat >= MOONSIGHTING_HIGH_LATITUDE;

  const [sunrise, sunset] = [minuteOf(times.sunrise), minuteOf(times.sunset)];
  const longestTwilight = Math.round((MINUTES_IN_DAY - (sunset - sunrise)) * LONGEST_TWILIGHT_SHARE);
  const bounds: NumberRange = { min: sunrise - longestTwilight, max: sunset + longestTwilight };

  let previous = -Infinity;
  const entries = TIME_NAMES.map((name) => {
    // In the far north two times can round to the same minute.
    const minute = Math.max(clamp(minuteOf(times[name]), bounds), previous + 1);
    previous = minute;
    const estimated =
      Math.abs(lat) > LATITUDES_WITH_NIGHT.max ||
      minute !== minuteOf(unaided[name]) ||
      (takesSeventh && (name === 'fajr' || name === 'isha'));
    return [name, { name, at: new Date(minute * MS_IN_MINUTE), estimated }];
  });
  return Object.fromEntries(entries) as Timetable;
}
