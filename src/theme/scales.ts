// Lengths are density-independent pixels.

/** `gap` separates abutting tiles. */
export const SPACING = { gap: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const FONT_SIZES = {
  caption: 14,
  detail: 15,
  body: 17,
  heading: 20,
  title: 24,
  figure: 34,
} as const;

/**
 * Limits for the system's font scale. Labels and titles are often in narrow cells, where a larger scale breaks words.
 * `fixedWidth` is for text that must not wrap, as in bars and badges. A `figure` is already twice the body size.
 */
export const MAX_FONT_SCALES = {
  bodyText: 2,
  label: 1.4,
  caption: 1.3,
  fixedWidth: 1.2,
  figure: 1,
} as const;

/** `large` is for check-in, status and PIN buttons. */
export const TARGET_SIZES = { standard: 56, large: 76 } as const;

export const CONTROL_BORDER = { borderWidth: 1, borderRadius: 2 } as const;

/** From this window width, the tabs become a rail and lists show their detail beside them. */
export const WIDE_LAYOUT_MIN_WIDTH = 840;
/** A lower window is a phone in landscape orientation, where the keyboard leaves room for about one field. */
export const SHORT_WINDOW_MAX_HEIGHT = 520;

export const MAX_CONTENT_WIDTH = 720;
