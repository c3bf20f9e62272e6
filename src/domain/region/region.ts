export const REGIONS = ['germany', 'united_states', 'international'] as const;

/** Selects the presets, the date format, the paper size and the display units. */
export type Region = (typeof REGIONS)[number];

/** `regionCode` is an ISO 3166 code. A device that states none gets Germany. */
export function resolveRegion(regionCode: string | null): Region {
  if (regionCode === 'US') return 'united_states';
  return regionCode === 'DE' || regionCode === null ? 'germany' : 'international';
}

/** The countries besides the US for which Unicode CLDR gives Letter as the paper size. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV VE'.split(' ');

export type PaperSize = 'A4' | 'Letter';

export function getPaperSize(region: Region, deviceRegionCode: string | null): PaperSize {
  const isLetter =
    region === 'international'
      ? LETTER_REGION_CODES.includes(deviceRegionCode ?? '')
      : region === 'united_states';
  return isLetter ? 'Letter' : 'A4';
}
