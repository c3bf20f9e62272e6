import type { Strength } from '../../domain/entities/unit';

export const ROW_LEVELS = { section: 0, group: 1, item: 2 } as const;

/** One line of the board. A heading applies to the following rows of a higher level. */
export interface BoardRow {
  level: (typeof ROW_LEVELS)[keyof typeof ROW_LEVELS];
  name: string;
  organization?: { abbreviation: string; color: string };
  /** Shown where the width allows. */
  detail?: string;
  /** A time or a itemCount at the end of the row. */
  value?: string;
  strength?: Strength;
  isAlarm?: boolean;
  /** The unit is reserved although another section lists it. */
  isReserved?: boolean;
  /** Omitted rather than causing a second page. Example: a unit's repetition under a further category. */
  isOptional?: boolean;
  /** A heading that is repeated at the top of a column. */
  isContinuation?: boolean;
}

export interface BoardSection {
  title: string;
  /** Undefined for a section that has no figure above the board. */
  itemCount?: number;
  /** Starts with the section's heading. */
  rows: BoardRow[];
}
