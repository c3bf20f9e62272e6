import type { Strength } from '../entities/unit';
import { AppError, type ErrorParameters } from '../errors/app-error';
import type { ErrorCode } from '../errors/error-codes';
import { normalizeSingleLine } from '../input/text';
import { formatStrength, getStrengthTotal } from '../units/strength';

export const RANKS = ['leaders', 'subleaders', 'crew'] as const;
export const MAX_RANK_COUNT = 999;

/** A spreadsheet's conversions of "1/2/6", "1/8" or "1:8": dates, times, month names and serial numbers. */
const DATE_PATTERNS = [
  /^0?[1-9]\d?[./-]0?[1-9]\d?[./-](0\d|(19|20)\d\d)(\s+\d+:.*)?$/,
  /^(18|19|20)\d\d[./-]\d\d?[./-]\d\d?/,
  /^\d\d?\.\d\d?\.$/,
  /^\d\d?:0\d:\d\d|^\d\d?:\d\d:00/,
  /^[\d\s./-]*(jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]*[\s./-]*\d*$/i,
  /^[34]\d{4}$/,
];
const EXPLICIT_TOTAL_PATTERN = /^(.+?)(?:\/?=|\/\/|\()(\d+)\)?$/;

function createStrengthError(code: ErrorCode, cause: string, parameters?: ErrorParameters): AppError {
  return new AppError(code, `Cannot parse strength: ${cause}`, { parameters });
}

function splitFields(text: string): string[] {
  // With two numbers these separators would be a range or a decimal number.
  if (/^\d+([.,-]\d+){2,}$/.test(text)) return text.split(/[.,-]/);
  // Beside another separator, as in "1/8 + 2", a plus sign adds persons of an unknown rank.
  return text.split(/^[\d+]+$/.test(text) ? '+' : /[/\\|:; ]/);
}

function parseCounts(text: string): number[] {
  return splitFields(text).map((field, index) => {
    if (field === '-' || (field === '' && index === 0)) return 0;
    if (/^-\d+$/.test(field)) {
      throw createStrengthError('strength_out_of_range', 'negative count', { max: MAX_RANK_COUNT });
    }
    if (!/^\d+$/.test(field)) throw createStrengthError('strength_format', `field ${index} is not a number`);
    return Number(field);
  });
}

/** "1/8/9" is the usual short form of 0/1/8 with its total; as three ranks it would double the count. */
function isAmbiguousStrength({ leaders, subleaders, crew }: Strength): boolean {
  return leaders === 1 && subleaders >= 3 && crew === subleaders + 1;
}

function validateStrength(strength: Strength, statedTotal: number | undefined): void {
  const total = getStrengthTotal(strength);
  if (Object.values(strength).some((rankCount) => rankCount > MAX_RANK_COUNT)) {
    throw createStrengthError('strength_out_of_range', `a count exceeds ${MAX_RANK_COUNT}`, {
      max: MAX_RANK_COUNT,
    });
  }
  if (statedTotal !== undefined && statedTotal !== total) {
    throw createStrengthError('strength_total_mismatch', `expected total=${total}, got ${statedTotal}`, {
      expected: total,
      actual: statedTotal,
    });
  }
  if (total === 0) throw createStrengthError('strength_empty', 'total must be at least 1');
  if (statedTotal === undefined && isAmbiguousStrength(strength)) {
    throw createStrengthError('strength_ambiguous', 'ambiguous, the third number may be the total', {
      short: formatStrength({ leaders: 0, subleaders: 1, crew: strength.subleaders }),
      long: formatStrength(strength),
    });
  }
}

/** Reads "1/2/6", "1/2/6/9", "1 2 6 = 9" or the short form "1/8" (sub-leaders/crew). Throws an `AppError`. */
export function parseStrength(text: string): Strength {
  const normalizedText = normalizeSingleLine(text.normalize('NFKC')).replace(/[\u2010-\u2015\u2212]/g, '-');
  if (!normalizedText) throw createStrengthError('strength_empty', 'text is empty');
  if (DATE_PATTERNS.some((pattern) => pattern.test(normalizedText))) {
    throw createStrengthError('strength_is_date', 'ambiguous, the text is a date or time');
  }
  const compactText = normalizedText.replace(/ ?([/\\|:;+=(),.]) ?/g, '$1').replace(/(\d) - (?=\d)/g, '$1-');
  const [, countsText = compactText, totalText] = EXPLICIT_TOTAL_PATTERN.exec(compactText) ?? [];
  const counts = parseCounts(countsText);
  const statedTotal = totalText ? Number(totalText) : counts.length === 4 ? counts.pop() : undefined;
  if (counts.length > 3) throw createStrengthError('strength_format', 'too many fields');
  const [crew = 0, subleaders, leaders = 0] = counts.reverse();
  if (subleaders === undefined) {
    throw createStrengthError('strength_total_only', 'ambiguous, a total without ranks', { total: crew });
  }
  const strength = { leaders, subleaders, crew };
  validateStrength(strength, statedTotal);
  return strength;
}

/** Omits the total where `parseStrength` does not need it, so that editing one rank causes no mismatch. */
export function formatStrengthInput(strength: Strength): string {
  const text = formatStrength(strength);
  return isAmbiguousStrength(strength) ? text : text.slice(0, text.lastIndexOf('/'));
}
