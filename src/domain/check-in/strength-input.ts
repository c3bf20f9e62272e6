import type { Strength } from '../entities/unit';
import { toAppError } from '../errors/app-error';
import { createFieldError } from '../input/parse-input';
import { getStrengthTotal } from '../units/strength';
import { formatStrengthInput, MAX_RANK_COUNT, parseStrength } from './parse-strength';

export const ZERO_STRENGTH: Strength = { leaders: 0, subleaders: 0, crew: 0 };

/** The steppers' initial value: zeros for an empty `text`, and null for an invalid one, which they must not replace. */
export function readStepperStrength(text: string): Strength | null {
  try {
    return parseStrength(text);
  } catch (error) {
    return toAppError(error).code === 'strength_empty' ? ZERO_STRENGTH : null;
  }
}

/** The strength text after a stepper changed one rank. */
export function setRankCount(text: string, rank: keyof Strength, rankCount: number): string {
  const currentStrength = readStepperStrength(text);
  if (!currentStrength) return text;
  const strength = { ...currentStrength, [rank]: Math.min(Math.max(rankCount, 0), MAX_RANK_COUNT) };
  return getStrengthTotal(strength) > 0 ? formatStrengthInput(strength) : '';
}

/** The valid strengths that a single total or an ambiguous `text` can mean. Empty for any other text. */
export function listStrengthInterpretations(text: string): string[] {
  try {
    parseStrength(text);
    return [];
  } catch (error) {
    const { code, parameters } = toAppError(error);
    if (code === 'strength_ambiguous') return [String(parameters.short), String(parameters.long)];
    const total = code === 'strength_total_only' ? Number(parameters.total) : 0;
    return total >= 1 && total <= MAX_RANK_COUNT ? [`0/0/${total}`, `0/1/${total - 1}`] : [];
  }
}

/** `parseStrength` that throws an error of the form field `strength`. */
export function parseStrengthField(text: string): Strength {
  try {
    return parseStrength(text);
  } catch (error) {
    const { code, parameters } = toAppError(error);
    throw createFieldError('strength', code, parameters);
  }
}
