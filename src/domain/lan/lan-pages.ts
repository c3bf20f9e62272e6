/** The built pages that the server sends, by name. */
export type LanPages = Record<string, string>;
