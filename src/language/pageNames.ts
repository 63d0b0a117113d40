import { pageInfo, surahById } from '../content/quran/tables';
import type { Language } from './language';

/** Every surah on the page: «سورة الكهف», or «الإسراء والكهف». */
export function surahsOnPage(page: number, { t, format }: Language): string {
  const names = pageInfo(page).surahIds.map((id) => surahById(id).nameAr);
  const listed = format.list(names);
  return names.length === 1 ? t('quran.surah', { name: listed }) : listed;
}

/** «سورة الكهف، الجزء ١٥». */
export function placeOfPage(page: number, language: Language): string {
  return language.t('quran.place', { surahs: surahsOnPage(page, language), juz: pageInfo(page).juz });
}

/** «صفحة ٢٩٤، سورة الكهف، الجزء ١٥». */
export function describePage(page: number, language: Language): string {
  return language.t('quran.pageAndPlace', { page, place: placeOfPage(page, language) });
}
