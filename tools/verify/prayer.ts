// Compares the app's prayer times with published timetables.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type AsrSchool, METHODS, TIME_NAMES, type TimeName } from '../../src/rules/prayer/settings';
import { minutesUntil, timesOn } from '../../src/rules/prayer/times';
import { referencePath, type Verdict } from './reference';

export interface PublishedTable {
  readonly latitude: number;
  readonly longitude: number;
  readonly timezone: string;
  readonly method: string;
  readonly asr: AsrSchool;
  readonly days: readonly Readonly<Record<TimeName | 'date', string>>[];
}

const TOLERANCE_MINUTES = 3;

/** Runs in the process's time zone, which must be the table's. */
export function compareTable(name: string, table: PublishedTable): Verdict {
  const method = METHODS.find((offered) => offered === table.method);
  if (!method)
    return { report: [], faults: [`${name} needs the ${table.method} method, which the app lacks`] };
  const calculation = { lat: table.latitude, lng: table.longitude, method, asrSchool: table.asr };
  const gaps = table.days.flatMap((row) => {
    const times = timesOn(calculation, row.date);
    return TIME_NAMES.map((time) => ({
      what: `${name} ${row.date} ${time}`,
      minutes: Math.abs(minutesUntil(times[time].at, new Date(`${row.date}T${row[time]}`))),
    }));
  });
  const largest = Math.max(...gaps.map(({ minutes }) => minutes));
  return {
    report: [
      `  ${name} (${method}, ${table.timezone}): ${table.days.length} days, at most ${largest} min apart`,
    ],
    // Written so that a time which could not be read is a fault too.
    faults: gaps
      .filter(({ minutes }) => !(minutes <= TOLERANCE_MINUTES))
      .map(({ what, minutes }) => `${what} is ${minutes} min from the table`),
  };
}

function inTimeZone(zone: string, check: () => Verdict): Verdict {
  const original = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = zone;
  try {
    return check();
  } finally {
    process.env.TZ = original;
  }
}

export function checkPrayer(): Verdict {
  const folder = referencePath('prayer');
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  if (files.length === 0) throw new Error(`There are no timetables in ${folder}.`);
  const verdicts = files.map((file) => {
    const table = JSON.parse(readFileSync(path.join(folder, file), 'utf8')) as PublishedTable;
    return inTimeZone(table.timezone, () => compareTable(path.parse(file).name, table));
  });
  return {
    report: [
      `Prayer: each table is read in the zone that it names, with time-zone data ${process.versions.tz}. The limit is ${TOLERANCE_MINUTES} min.`,
      ...verdicts.flatMap(({ report }) => report),
      '  A table read in UTC proves the instants, not that a device has the current clock for that country.',
    ],
    faults: verdicts.flatMap(({ faults }) => faults),
  };
}
