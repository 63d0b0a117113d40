import type { NumberRange } from '../ranges';

export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const ASR_SCHOOLS = ['shafi', 'hanafi'] as const;
export const ALERT_MODES = ['off', 'at', 'at+5', 'at+10'] as const;
export const METHODS = [
  'UmmAlQura',
  'MuslimWorldLeague',
  'Egyptian',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Oman',
  'Jordan',
  'Tunisia',
  'Algeria',
  'Morocco',
  'Turkey',
  'Karachi',
  'JAKIM',
  'Kemenag',
  'Singapore',
  'Tehran',
  'NorthAmerica',
  'MoonsightingCommittee',
] as const;

export type TimeName = (typeof TIME_NAMES)[number];
export type Prayer = (typeof PRAYERS)[number];
export type AsrSchool = (typeof ASR_SCHOOLS)[number];
export type AlertMode = (typeof ALERT_MODES)[number];
export type AlertModes = Readonly<Record<Prayer, AlertMode>>;
export type Method = (typeof METHODS)[number];

export const LATITUDES: NumberRange = { min: -90, max: 90 };
export const LONGITUDES: NumberRange = { min: -180, max: 180 };
export const LONGEST_PLACE_NAME = 60;

export interface Position {
  readonly lat: number;
  readonly lng: number;
}

/** Everything that the times depend on. */
export interface Calculation extends Position {
  readonly method: Method;
  readonly asrSchool: AsrSchool;
}
