export interface Clock {
  /** Wall-clock time; it can jump in either direction. */
  getNow(): Date;
}
