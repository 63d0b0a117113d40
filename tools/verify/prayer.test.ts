import { compareTable } from './prayer';

const row = {
  date: '2027-02-08',
  fajr: '05:39',
  sunrise: '06:55',
  dhuhr: '12:35',
  asr: '15:50',
  maghrib: '18:15',
  isha: '20:15',
};
const table = {
  latitude: 21.4225,
  longitude: 39.8262,
  timezone: 'Asia/Riyadh',
  method: 'UmmAlQura',
  asr: 'shafi',
};
const faultsWith = (isha) => compareTable('makkah', { ...table, days: [{ ...row, isha }] }).faults;

test('a time more than three minutes out, or unreadable, is a fault', () => {
  expect(faultsWith('20:18')).toEqual([]);
  expect(faultsWith('20:11')).toEqual(['makkah 2027-02-08 isha is 4 min from the table']);
  expect(faultsWith('late')).toHaveLength(1);
});

test('a table whose method the app lacks is a fault', () => {
  expect(compareTable('elsewhere', { ...table, method: 'Other', days: [row] }).faults).toHaveLength(1);
});
