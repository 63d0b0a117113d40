import { nanoid } from '@reduxjs/toolkit';

import type { Language } from '../../language/language';
import { numberOrNull } from '../../language/parseNumber';
import { type PersonalDhikr, TARGETS } from '../../rules/personalDhikr';
import { isBlank, textLength } from '../../rules/textLength';

export interface DhikrForm extends Pick<PersonalDhikr, 'text' | 'dailyReset' | 'categoryId'> {
  readonly source: string;
  readonly target: string;
  readonly openEnded: boolean;
}

export function newDhikr(): PersonalDhikr {
  return {
    id: `personal/${nanoid()}`,
    categoryId: 'personal',
    text: '',
    source: null,
    targetCount: TARGETS.min,
    dailyReset: true,
    createdAt: new Date().toISOString(),
  };
}

export function formOf(dhikr: PersonalDhikr, { format }: Language): DhikrForm {
  const { text, source, targetCount, dailyReset, categoryId } = dhikr;
  const target = format.number(targetCount ?? TARGETS.min);
  return { text, source: source ?? '', target, openEnded: targetCount === null, dailyReset, categoryId };
}

/** Takes a form that has passed its checks. */
export function withForm(dhikr: PersonalDhikr, form: DhikrForm): PersonalDhikr {
  const { text, source, target, openEnded, dailyReset, categoryId } = form;
  const targetCount = openEnded ? null : numberOrNull(target, TARGETS);
  return { ...dhikr, text, source: isBlank(source) ? null : source, targetCount, dailyReset, categoryId };
}

export function lengthProblem({ t }: Language, text: string, most: number): string | undefined {
  const length = textLength(text);
  return length > most ? t('adhkar.editor.tooLong', { length, most }) : undefined;
}
