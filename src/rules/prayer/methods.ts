import { CalculationMethod, CalculationParameters } from 'adhan';

import { dateIn, RAMADAN } from '../calendars';
import type { Day } from '../days';
import type { Method, TimeName } from './settings';

interface NationalMethod {
  readonly fajrAngle: number;
  readonly ishaAngle: number;
  readonly minutes: Readonly<Record<TimeName, number>>;
}

/** Countries that adhan has no preset for. docs/prayer.md gives the source of these figures. */
const NATIONAL_METHODS = {
  Morocco: {
    fajrAngle: 19,
    ishaAngle: 17,
    minutes: { fajr: 0, sunrise: -3, dhuhr: 5, asr: 1, maghrib: 5, isha: 0 },
  },
  Algeria: {
    fajrAngle: 18,
    ishaAngle: 17,
    minutes: { fajr: 1, sunrise: 1, dhuhr: 1, asr: 1, maghrib: 4, isha: 1 },
  },
  Tunisia: {
    fajrAngle: 18,
    ishaAngle: 18,
    minutes: { fajr: 0, sunrise: 0, dhuhr: 7, asr: 1, maghrib: 2, isha: 0 },
  },
  Jordan: {
    fajrAngle: 18,
    ishaAngle: 18,
    minutes: { fajr: 0, sunrise: -6, dhuhr: 0, asr: 1, maghrib: 6, isha: 1 },
  },
  Oman: {
    fajrAngle: 18,
    ishaAngle: 18,
    minutes: { fajr: 1, sunrise: 1, dhuhr: 6, asr: 6, maghrib: 6, isha: 1 },
  },
} satisfies Partial<Record<Method, NationalMethod>>;

const MINUTES_TO_ISHA_IN_RAMADAN = 120;

function isNational(method: Method): method is keyof typeof NATIONAL_METHODS {
  return method in NATIONAL_METHODS;
}

export function parametersOf(method: Method, day: Day): CalculationParameters {
  if (isNational(method)) {
    const { fajrAngle, ishaAngle, minutes } = NATIONAL_METHODS[method];
    return Object.assign(new CalculationParameters('Other', fajrAngle, ishaAngle), {
      methodAdjustments: minutes,
    });
  }
  const parameters = CalculationMethod[method]();
  if (method === 'UmmAlQura' && dateIn('hijri', day).month === RAMADAN) {
    parameters.ishaInterval = MINUTES_TO_ISHA_IN_RAMADAN;
  }
  return parameters;
}
