export interface PhoneNumber {
  /** As typed. */
  text: string;
  /** Digits, with a leading + for an international number. */
  dialString: string;
}

const MIN_DIGIT_COUNT = 3;
/** E.164 allows 15 digits, which an international prefix such as 00 can precede. */
const MAX_DIGIT_COUNT = 17;

const NUMBER_PATTERN = /[+(]*\d[\d\s/().\u2010-\u2015-]*\d/g;
const NUMBER_SEPARATOR_PATTERN = /\s[/-]\s(?=[0(]|\d{3}-\d{3}-)|\/(?=0\d{2})/;

function toDialString(text: string): string {
  // "+49 (0)171": the trunk prefix is not dialled after a country code.
  return text.replace(/^((?:\+|00)\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

/** The numbers in a free-text phone field, such as `0171 / 123 45 67 (private), 02642 1234`. */
export function listPhoneNumbers(fieldText: string): PhoneNumber[] {
  return (fieldText.match(NUMBER_PATTERN) ?? [])
    .flatMap((text) =>
      toDialString(text).length > MAX_DIGIT_COUNT ? text.split(NUMBER_SEPARATOR_PATTERN) : text,
    )
    .map((text) => ({ text: text.trim(), dialString: toDialString(text) }))
    .filter(({ dialString }) => dialString.length >= MIN_DIGIT_COUNT && dialString.length <= MAX_DIGIT_COUNT);
}
