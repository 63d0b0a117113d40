import type { Language } from './language';
import { type NumberRule, parseNumber } from './parseNumber';

/** Says what is wrong with a typed number, if anything. The shape suits react-hook-form's `validate`. */
export function numberProblem({ t, format }: Language, typed: string, rule: NumberRule): string | undefined {
  const parsed = parseNumber(typed, rule);
  if ('value' in parsed) return undefined;
  return t(`common.number.${parsed.fault}`, { min: format.number(rule.min), max: format.number(rule.max) });
}
