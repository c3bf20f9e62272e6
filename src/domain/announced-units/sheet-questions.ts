import type { ErrorCode } from '../errors/error-codes';

/** The ambiguities that are asked about once for a whole sheet, with the error of a row that awaits the answer. */
export const SHEET_QUESTIONS = {
  headCount: { errorCode: 'strength_total_only', answers: ['crew_only', 'with_subleader'] },
  dateOrder: { errorCode: 'date_order_ambiguous', answers: ['month_first', 'day_first'] },
  mergedStrength: { errorCode: 'import_strength_merged', answers: ['each_row', 'sum'] },
} as const satisfies Record<string, { errorCode: ErrorCode; answers: readonly string[] }>;

export type SheetQuestion = keyof typeof SHEET_QUESTIONS;
export type SheetAnswers = {
  [Question in SheetQuestion]?: (typeof SHEET_QUESTIONS)[Question]['answers'][number];
};

export const SHEET_QUESTION_NAMES = Object.keys(SHEET_QUESTIONS) as SheetQuestion[];

export function findSheetQuestion(errorCode: ErrorCode): SheetQuestion | undefined {
  return SHEET_QUESTION_NAMES.find((question) => SHEET_QUESTIONS[question].errorCode === errorCode);
}

/** "16" as "0/0/16" or "0/1/15". Any other text is returned unchanged. */
export function splitHeadCount(text: string, answer: NonNullable<SheetAnswers['headCount']>): string {
  if (!/^\d{1,3}$/.test(text)) return text;
  return answer === 'crew_only' ? `0/0/${text}` : `0/1/${Number(text) - 1}`;
}
