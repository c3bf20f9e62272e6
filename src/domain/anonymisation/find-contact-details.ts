const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]{1,64}@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const DATE_OR_MGRS_PATTERN = /\b(?:(?:19|20)\d\d-[01]\d-[0-3]\d|\d\d?[A-Z] ?[A-Z]{2} \d{5} \d{5})\b/g;
const STRENGTH_PATTERN = /(?<![\d/])(\d{1,5})\/(\d{1,5})\/(\d{1,5})\/+(\d{1,5})(?![\d/])/g;
/** Starts with + or 0, has at least 9 digits, and neither starts nor ends inside a number, a date or a time. */
const PHONE_PATTERN = /(?<![\dA-Za-z]|\d[.:/-])(?:\+ ?\d|0)(?:[ /()-]{0,3}\d){8,}(?![\dA-Za-z]|[.:]\d)/g;
/** The North American form, and an area code followed by dots. */
const GROUPED_PHONE_PATTERN = /\b[2-9]\d\d(?:\) ?|[-.])\d{3}[-.]\d{4}\b|(?<!\d\.?)0\d{2,4}\.\d(?:\.?\d){5,}/g;
/** Address books and word processors write phone numbers with these instead of spaces and hyphens. */
const TYPOGRAPHIC_SEPARATOR_PATTERN = /[\u00a0\u2009\u202f\u2010-\u2015]/g;
/** Every phone pattern needs this many digits this close together. Times and most callsigns have fewer. */
const DIGIT_SEQUENCE_PATTERN = /\d(?:[^\w:]{0,3}\d){8}/;

/** Email addresses and phone numbers. A strength such as 0/12/108/120 is neither. */
export function findContactDetails(text: string): string[] {
  const emailAddresses = (text.includes('@') && text.match(EMAIL_PATTERN)) || [];
  if (!DIGIT_SEQUENCE_PATTERN.test(text)) return emailAddresses;
  const plainText = text.replace(TYPOGRAPHIC_SEPARATOR_PATTERN, (separator) =>
    separator.trim() ? '-' : ' ',
  );
  const details = [...emailAddresses, ...(plainText.match(GROUPED_PHONE_PATTERN) ?? [])];
  if (plainText.search(PHONE_PATTERN) === -1) return details;
  const phoneNumbers = plainText
    .replace(DATE_OR_MGRS_PATTERN, '|')
    .replace(STRENGTH_PATTERN, (match, leaders, subleaders, crew, total) =>
      Number(leaders) + Number(subleaders) + Number(crew) === Number(total) ? '|' : match,
    )
    .match(PHONE_PATTERN);
  return [...details, ...(phoneNumbers ?? [])];
}
