/** Zones with awkward clocks: both sides of the date line, odd offsets, and changes at midnight. */
export const ZONES = [
  'Asia/Riyadh',
  'Africa/Cairo',
  'Europe/Berlin',
  'America/Chicago',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** The local date by ICU, which shares nothing with the app's own arithmetic. */
const formats = new Map(ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('en-CA', { timeZone })]));
export const localDate = (instant: number | Date, zone: string) => formats.get(zone).format(instant);
