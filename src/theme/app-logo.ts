/** The SVG paths of the logo, shared by the app icon, the splash screen and `AppLogo`. */
export const APP_LOGO = {
  viewBox: '0 0 100 100',
  /** Filled with the text color of the bar. */
  formationPath: 'M0 0h56v8H8v84h84V44h8v56H0zM18 18h28v28H18zM18 54h28v28H18zM54 54h28v28H54z',
  /** Filled with the warning color. */
  departurePath: 'M66 0h34v34L88 22 64 46 54 36 78 12z',
} as const;
