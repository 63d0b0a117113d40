import type { Verdict } from '../reference';
import { catalogueCards } from './card';
import { checkAgainstChecklist } from './checklist';
import { CHECKLIST_DEPARTURES, WORDING_EXCEPTIONS } from './exceptions';
import { checkGrades } from './grades';
import { openLibrary } from './library';
import { VOWEL_RULINGS } from './vowelRulings';
import { checkVowels } from './vowels';
import { checkWording } from './wording';

export function checkAdhkar(): Verdict {
  const cards = catalogueCards();
  const library = openLibrary();
  const verdicts = [
    checkWording(cards, library, WORDING_EXCEPTIONS),
    checkAgainstChecklist(cards, library, CHECKLIST_DEPARTURES),
    checkGrades(cards, library),
    checkVowels(cards, library, VOWEL_RULINGS),
  ];
  return {
    report: verdicts.flatMap(({ report }) => report),
    faults: verdicts.flatMap(({ faults }) => faults),
  };
}
