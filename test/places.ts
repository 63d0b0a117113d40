export const MAKKAH = {
  placeName: 'مكة المكرمة',
  lat: 21.4225,
  lng: 39.8262,
  method: 'UmmAlQura',
  asrSchool: 'shafi',
};
export const CAIRO = {
  placeName: 'القاهرة',
  lat: 30.0444,
  lng: 31.2357,
  method: 'Egyptian',
  asrSchool: 'shafi',
};
export const BERLIN = {
  placeName: 'برلين',
  lat: 52.52,
  lng: 13.41,
  method: 'MuslimWorldLeague',
  asrSchool: 'shafi',
};

export const everyPrayer = (mode) => ({ fajr: mode, dhuhr: mode, asr: mode, maghrib: mode, isha: mode });

/** On the 24-hour clock of the test's time zone. */
export const clockOf = (instant: Date | string) => new Date(instant).toTimeString().slice(0, 5);
