const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getRelativeLuminance(hexColor: string): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colors, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Black or white, whichever contrasts more with the `#RRGGBB` background; the ratio is at least 4.5. */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, '#FFFFFF') >= getContrastRatio(backgroundColor, '#000000')
    ? '#FFFFFF'
    : '#000000';
}
