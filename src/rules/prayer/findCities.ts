import { CITIES, type City } from '../../content/cities';

/** People leave out hamzas and marks, swap final letters and space names as they please. */
function skeleton(text: string): string {
  return text
    .replace(/[\sـ\u064B-\u0652\u061C\u200B-\u200F]/g, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك');
}

/** The cities whose name or country holds the typed text. */
export function findCities(typed: string): City[] {
  const wanted = skeleton(typed);
  return CITIES.filter(({ name, country }) =>
    [name, country].some((text) => skeleton(text).includes(wanted)),
  );
}
